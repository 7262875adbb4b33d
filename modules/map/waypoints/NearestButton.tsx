import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/RoundButton';

/** The caption of this key on panel-mounted navigators, in every language. */
const NEAREST_ABBREVIATION = 'NRST';

type Props = Pick<ComponentProps<typeof RoundButton>, 'onPress' | 'variant' | 'testID'>;

/** Opens the nearest airports wherever the search pill and its chip are not shown. */
export function NearestButton(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RoundButton
      isFloating
      abbreviation={NEAREST_ABBREVIATION}
      label={t('navigation.nearest.title')}
      testID="open-nearest"
      {...props}
    />
  );
}
