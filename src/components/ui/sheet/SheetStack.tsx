import {createContext, useContext, useEffect, useMemo, useState, type ReactNode} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {SheetPanel, SLIDE_MS, type SheetContent} from './SheetPanel';

interface Layer {
  id: string;
  content: SheetContent;
  leaving: boolean;
}

interface Stack {
  /** Puts a sheet on top, or updates the one with this id. */
  show: (id: string, content: SheetContent) => void;
  /** Slides a sheet out, still showing its last content. */
  hide: (id: string) => void;
}

const StackContext = createContext<Stack | null>(null);

export function useSheetStack(): Stack {
  const stack = useContext(StackContext);
  if (!stack) throw new Error('A sheet needs an OverlayHost above it.');
  return stack;
}

interface SheetStackProps {
  onOpenChange: (hasOpenSheet: boolean) => void;
  children: ReactNode;
}

/**
 * Draws the open sheets over the app. BottomSheetModal would leave the covered screen open to
 * screen readers, and it passes content on a render late, which makes an input's cursor jump.
 */
export function SheetStack({onOpenChange, children}: SheetStackProps) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const top = layers.findLast(layer => !layer.leaving);
  const hasOpenSheet = top !== undefined;
  const closeTop = top?.content.onClose;
  const leavingCount = layers.filter(layer => layer.leaving).length;

  const stack = useMemo<Stack>(
    () => ({
      show(id, content) {
        const shown = {id, content, leaving: false};
        setLayers(all =>
          all.some(layer => layer.id === id)
            ? all.map(layer => (layer.id === id ? shown : layer))
            : [...all, shown],
        );
      },
      hide(id) {
        setLayers(all => all.map(layer => (layer.id === id ? {...layer, leaving: true} : layer)));
      },
    }),
    [],
  );

  useEffect(() => onOpenChange(hasOpenSheet), [onOpenChange, hasOpenSheet]);

  useEffect(() => {
    if (leavingCount === 0) return;
    const timer = setTimeout(() => setLayers(all => all.filter(layer => !layer.leaving)), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [leavingCount]);

  useEffect(() => {
    if (!closeTop || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      closeTop();
      return true;
    });
    return () => listener.remove();
  }, [closeTop]);

  return (
    <StackContext value={stack}>
      <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1">
        {children}
      </View>
      {layers.map(layer => (
        <View
          key={layer.id}
          role="dialog"
          aria-label={layer.content.title}
          aria-modal={layer === top}
          aria-hidden={layer !== top}
          onAccessibilityEscape={layer.content.onClose}
          style={[StyleSheet.absoluteFill, layer.leaving && styles.blockTouches]}>
          <SheetPanel {...layer.content} leaving={layer.leaving} />
        </View>
      ))}
    </StackContext>
  );
}

// Swallows the second half of a double tap on whatever closed the sheet.
const styles = StyleSheet.create({blockTouches: {pointerEvents: 'box-only'}});
