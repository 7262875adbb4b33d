import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type {
  ApproachDebrief,
  DebriefProblem,
  MeasuredApproach,
} from '@/aviation/debrief/debriefApproaches';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateView } from '@/components/ui/StateView';
import { useFormatter } from '@/providers/FormatterContext';

import { ApproachPicker } from './ApproachPicker';
import { formatLength, isShownAsZero } from './gateFigures';
import { GateTable } from './GateTable';
import { SideView } from './SideView';
import { TopView } from './TopView';

const PROBLEM_ICONS: Record<DebriefProblem, IconName> = {
  runwayUnknown: 'help-circle-outline',
  notSurveyed: 'locate-outline',
  tooSparse: 'analytics-outline',
  thresholdNotCrossed: 'git-branch-outline',
};

function BiasNote({ biasFt }: { biasFt: number }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const bias = formatLength(Math.abs(biasFt), formatter).text;
  const correctionText = t(biasFt < 0 ? 'debrief.biasLow' : 'debrief.biasHigh', { bias });
  return (
    <AppText variant="caption" style={styles.note} testID="debrief-bias">
      {isShownAsZero(biasFt, formatter) ? t('debrief.biasNone') : correctionText}
    </AppText>
  );
}

type DetailsProps = { selected: MeasuredApproach; others: MeasuredApproach[] };

function ApproachDetails({ selected, others }: DetailsProps): ReactElement {
  const { t } = useTranslation();
  const { altitudeBiasFt, gates } = selected;
  return (
    <>
      {altitudeBiasFt === null ? (
        <Notice
          tone="caution"
          icon="alert-circle"
          title={t('debrief.noHeights.title')}
          message={t('debrief.noHeights.message')}
          testID="debrief-no-heights"
        />
      ) : (
        <SideView selected={selected} others={others} />
      )}
      <TopView selected={selected} others={others} />
      <GateTable gates={gates} />
      {altitudeBiasFt !== null && <BiasNote biasFt={altitudeBiasFt} />}
    </>
  );
}

type Props = {
  debriefs: ApproachDebrief[];
  selectedIndex: number;
  onSelect(index: number): void;
  onReplay(): void;
};

export function DebriefView({ debriefs, selectedIndex, onSelect, onReplay }: Props): ReactElement {
  const { t } = useTranslation();
  const selected = debriefs[selectedIndex];
  const others = debriefs.flatMap(({ approach }) =>
    approach && approach !== selected.approach ? [approach] : []
  );
  const replayButton = (
    <Button
      variant="tinted"
      icon="play"
      label={t('debrief.replay')}
      onPress={onReplay}
      testID="replay-approach"
    />
  );
  return (
    <>
      {debriefs.length > 1 && (
        <ApproachPicker
          events={debriefs.map(({ event }) => event)}
          selectedIndex={selectedIndex}
          onSelect={onSelect}
        />
      )}
      <ScrollContent>
        {selected.problem === null ? (
          <>
            <ApproachDetails selected={selected.approach} others={others} />
            {replayButton}
          </>
        ) : (
          <StateView
            icon={PROBLEM_ICONS[selected.problem]}
            title={t(`debrief.${selected.problem}.title`)}
            message={t(`debrief.${selected.problem}.message`)}
            testID={`debrief-${selected.problem}`}>
            {replayButton}
          </StateView>
        )}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4, fontSize: 13 },
});
