const { withAppBuildGradle, withXcodeProject } = require('expo/config-plugins');

const NODE_ARGUMENTS = ['--import', 'tsx', 'scripts/data/airspace/requireAirspace.ts'];
const XCODE_PHASE_NAME = 'Require airspace';
const GRADLE_TASK_NAME = 'requireAirspace';

// Xcode does not inherit the shell's PATH: the .xcode.env files set NODE_BINARY.
const XCODE_SCRIPT = [
  'case "$CONFIGURATION" in *Debug*) exit 0 ;; esac',
  'cd "$PROJECT_DIR"',
  'for file in .xcode.env .xcode.env.local; do [ -f $file ] && . ./$file; done',
  `cd .. && "$NODE_BINARY" ${NODE_ARGUMENTS.join(' ')}`,
].join('\\n');

const GRADLE_SCRIPT = `
def ${GRADLE_TASK_NAME} = tasks.register('${GRADLE_TASK_NAME}', Exec) {
    workingDir rootDir.parentFile
    commandLine 'node', ${NODE_ARGUMENTS.map((argument) => `'${argument}'`).join(', ')}
}
tasks.matching { it.name == 'preReleaseBuild' }.configureEach { dependsOn ${GRADLE_TASK_NAME} }
`;

function withXcodePhase(config) {
  return withXcodeProject(config, (xcodeConfig) => {
    const project = xcodeConfig.modResults;
    const target = project.getTarget('com.apple.product-type.application');
    if (!project.buildPhase(XCODE_PHASE_NAME, target.uuid)) {
      project.addBuildPhase([], 'PBXShellScriptBuildPhase', XCODE_PHASE_NAME, target.uuid, {
        shellPath: '/bin/sh',
        shellScript: XCODE_SCRIPT,
      });
    }
    return xcodeConfig;
  });
}

function withGradleTask(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(GRADLE_TASK_NAME)) {
      gradleConfig.modResults.contents += GRADLE_SCRIPT;
    }
    return gradleConfig;
  });
}

/**
 * Makes a release build fail while the bundled database has no airspace. The check runs in the
 * native build, so that `expo prebuild` and `expo export` work with the committed database.
 */
module.exports = function withRequiredAirspace(config) {
  return withGradleTask(withXcodePhase(config));
};
