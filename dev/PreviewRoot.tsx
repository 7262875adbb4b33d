import { AppRoot } from '@/app/AppRoot';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Preview } from './createPreview';
import { DevPanel } from './panel/DevPanel';

type Props = { preview: Preview };

export function PreviewRoot({ preview }: Props): ReactElement {
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    // If the storage does not open, the app's own start-up screen says why.
    void preview
      .prepare()
      .catch(console.warn)
      .finally(() => setIsPrepared(true));
  }, [preview]);

  return (
    <View style={styles.column}>
      {preview.hasPanel && <DevPanel preview={preview} />}
      {isPrepared && <AppRoot services={preview.services} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
