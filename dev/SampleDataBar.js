import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { devServices, loadDataset } from './devServices';
import { previewOptions } from './previewOptions';

/** Offers the sample data while the database has no channel. */
export function SampleDataBar({ onLoaded }) {
  const [isEmpty, setIsEmpty] = useState(false);
  const [isDismissed, setIsDismissed] = useState(previewOptions.bar === 'off');

  useEffect(() => {
    if (isDismissed) return undefined;
    let unsubscribe;
    async function watchChannels(repository) {
      const updateIsEmpty = async () => setIsEmpty((await repository.listChannels()).length === 0);
      unsubscribe = repository.subscribe(updateIsEmpty);
      await updateIsEmpty();
    }
    // App shows the error when the database cannot be opened.
    devServices.openRepository().then(watchChannels, () => {});
    return () => unsubscribe?.();
  }, [isDismissed]);

  async function handleLoad() {
    setIsEmpty(false);
    await loadDataset(await devServices.openRepository(), 'sample');
    onLoaded();
  }

  if (!isEmpty || isDismissed) return null;
  return (
    <View style={[styles.bar, { paddingTop: initialWindowMetrics?.insets.top }]}>
      <Pressable role="button" onPress={handleLoad} style={[styles.button, styles.loadButton]}>
        <Text style={styles.text}>Load sample data</Text>
      </Pressable>
      <Pressable role="button" onPress={() => setIsDismissed(true)} style={styles.button}>
        <Text style={styles.text}>Dismiss</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: '#12201A' },
  button: { height: 32, justifyContent: 'center', paddingHorizontal: 16 },
  loadButton: { flex: 1 },
  text: { color: '#FFFFFF', fontSize: 13 },
});
