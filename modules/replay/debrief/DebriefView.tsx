import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type {
  ApproachDebrief,
  DebriefProblem,
  MeasuredApproach,
} from '@/aviation/debrief/debriefApproaches';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateView } from '@/components/ui/StateView';
import { useFormatter } from '@/providers/FormatterContext';

import { ApproachPicker } from './ApproachPicker';
import { GateTable } from './GateTable';
import { SideView } from './SideView';
import { TopView } from './TopView';

const PROBLEM_ICONS: Record<DebriefProblem, IconName> = {
  runwayUnknown: 'help-circle-outline',
  notSurveyed: 'locate-outline',
  tooSparse: 'analytics-outline',
  thresholdNotCrossed: 'git-branch-outline',
};

type DetailsProps = { selected: MeasuredApproach; others: MeasuredApproach[] };

function ApproachDetails({ selected, others }: DetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAltitude } = useFormatter();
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
      {altitudeBiasFt !== null && (
        <AppText variant="caption" style={styles.note} testID="debrief-bias">
          {t(altitudeBiasFt < 0 ? 'debrief.biasLow' : 'debrief.biasHigh', {
            bias: formatAltitude(Math.abs(altitudeBiasFt)).text,
          })}
        </AppText>
      )}
    </>
  );
}

type Props = { debriefs: ApproachDebrief[]; selectedIndex: number; onSelect(index: number): void };

export function DebriefView({ debriefs, selectedIndex, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const selected = debriefs[selectedIndex];
  const others = debriefs.flatMap(({ approach }) =>
    approach && approach !== selected.approach ? [approach] : []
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
          <ApproachDetails selected={selected.approach} others={others} />
        ) : (
          <StateView
            icon={PROBLEM_ICONS[selected.problem]}
            title={t(`debrief.${selected.problem}.title`)}
            message={t(`debrief.${selected.problem}.message`)}
            testID={`debrief-${selected.problem}`}
          />
        )}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4, fontSize: 13 },
});
