import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

interface ModalPortalProps extends PropsWithChildren {
  /** False during a closing animation, when the layer below is usable again. */
  isOpen: boolean;
}

/** The ids of the open modals, with the topmost last, and their setter. */
type ModalStack = [string[], Dispatch<SetStateAction<string[]>>];

const ModalStackContext = createContext<ModalStack>([[], () => {}]);

/**
 * Renders the sheets and dialogs of its children above them, and leaves only the top layer to
 * screen readers. `aria-modal` does nothing on Android, and covers only sibling views on iOS.
 */
export const ModalHost = ({children}: PropsWithChildren) => {
  const modalStack = useState<string[]>([]);
  const [openIds] = modalStack;
  return (
    <ModalStackContext value={modalStack}>
      <Portal.Host>
        <View
          aria-hidden={openIds.length > 0}
          collapsable={false}
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </ModalStackContext>
  );
};

/** One layer of the nearest `ModalHost`. Layers stack in mounting order. */
export const ModalPortal = ({isOpen, children}: ModalPortalProps) => {
  const id = useId();
  const [openIds, setOpenIds] = useContext(ModalStackContext);
  const isCovered = openIds.slice(0, -1).includes(id);

  useEffect(() => {
    if (isOpen) {
      setOpenIds(ids => [...ids, id]);
      return () => setOpenIds(ids => ids.filter(otherId => otherId !== id));
    }
  }, [id, isOpen, setOpenIds]);

  return (
    <Portal>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.layer]}>
        {children}
      </View>
    </Portal>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
  layer: {pointerEvents: 'box-none'},
});
