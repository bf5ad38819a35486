// Overlays are ordinary views above the navigator. A native Modal cannot be used for them, because
// iOS drops a dialog or share sheet that is presented while a Modal is open or closing.
import { useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const usePortalStore = create(() => ({ elementsById: {} }));

function setElement(id, element) {
  const { elementsById } = usePortalStore.getState();
  usePortalStore.setState({ elementsById: { ...elementsById, [id]: element } });
}

function removeElement(id) {
  const { [id]: removedElement, ...elementsById } = usePortalStore.getState().elementsById;
  usePortalStore.setState({ elementsById });
}

/** Renders children in PortalHost, where they have App's contexts but no navigation context. */
export function Portal({ children }) {
  const id = useId();

  useLayoutEffect(() => setElement(id, children), [id, children]);
  // Removal is a separate effect, so that an update keeps the portal's index in the layers.
  useLayoutEffect(() => () => removeElement(id), [id]);

  return null;
}

/** Layers the open portals over children, and hides all but the top layer from screen readers. */
export function PortalHost({ children }) {
  const portals = Object.entries(usePortalStore((state) => state.elementsById));
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={portals.length > 0} style={styles.fill}>
        {children}
      </View>
      {portals.map(([id, element], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < portals.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
