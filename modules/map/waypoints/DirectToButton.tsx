import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

type Props = Pick<ComponentProps<typeof Button>, 'onPress' | 'style'>;

export function DirectToButton(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('navigation.directTo.title')}
      icon="navigate"
      testID="panel-direct-to"
      {...props}
    />
  );
}
