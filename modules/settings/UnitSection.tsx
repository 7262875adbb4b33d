import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/ListSection';
import { UNIT_SYMBOLS } from '@/services/formatting/quantity';
import { UNIT_CHOICES, type UnitDimension } from '@/types/units';

import { ChoiceRow } from './ChoiceRow';
import { useSettings } from './settingsStore';

const ALL_DIMENSIONS = Object.keys(UNIT_CHOICES) as UnitDimension[];
const CONTROL_WIDTH = 168;

type Props = { dimensions?: UnitDimension[] };

export function UnitSection({ dimensions = ALL_DIMENSIONS }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useSettings((state) => state.units);
  const updateSettings = useSettings((state) => state.updateSettings);
  return (
    <ListSection title={t('settings.units.title')}>
      {dimensions.map((dimension) => (
        <ChoiceRow
          key={dimension}
          title={t(`settings.units.${dimension}`)}
          options={UNIT_CHOICES[dimension].map((value) => ({ value, label: UNIT_SYMBOLS[value] }))}
          value={units[dimension]}
          onChange={(unit) => updateSettings({ units: { ...units, [dimension]: unit } })}
          controlWidth={CONTROL_WIDTH}
          testID={`unit-${dimension}`}
        />
      ))}
    </ListSection>
  );
}
