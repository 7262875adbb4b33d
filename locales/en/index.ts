import airspace from './airspace.json';
import approach from './approach.json';
import backup from './backup.json';
import basemap from './basemap.json';
import charts from './charts.json';
import cockpit from './cockpit.json';
import common from './common.json';
import debrief from './debrief.json';
import flightComputer from './flightComputer.json';
import health from './health.json';
import logbook from './logbook.json';
import navigation from './navigation.json';
import onboarding from './onboarding.json';
import position from './position.json';
import recording from './recording.json';
import replay from './replay.json';
import settings from './settings.json';
import statistics from './statistics.json';
import trackImport from './trackImport.json';
import watch from './watch.json';
import weather from './weather.json';

export default {
  common,
  basemap,
  navigation,
  airspace,
  approach,
  cockpit,
  logbook,
  backup,
  trackImport,
  replay,
  debrief,
  statistics,
  charts,
  watch,
  health,
  weather,
  flightComputer,
  onboarding,
  settings,
  recording,
  position,
};
