import {View} from 'react-native';
import {Text} from '@/components/ui/text';
import {palettes} from '@/components/ui/theme/tokens';
import {useDevice, type SignatureSurfaceProps} from '@/shared/device';

// The surface is white in both color schemes, so its overlay always uses the light palette.
const BASELINE_STYLE = {borderColor: palettes.light.line};
const NAME_STYLE = {color: palettes.light.muted};

interface SignaturePadProps extends SignatureSurfaceProps {
  signerName: string;
  disabled: boolean;
  onDrawingChange: (isDrawing: boolean) => void;
}

export function SignaturePad({
  signerName,
  disabled,
  onDrawingChange,
  ...surfaceProps
}: SignaturePadProps) {
  const {SignatureSurface} = useDevice();

  return (
    <View
      role="group"
      aria-label="Signature pad"
      onTouchStart={() => onDrawingChange(true)}
      onTouchEnd={() => onDrawingChange(false)}
      onTouchCancel={() => onDrawingChange(false)}
      className={`h-48 overflow-hidden rounded-control border border-line bg-white ${disabled ? 'pointer-events-none' : ''}`}>
      <SignatureSurface {...surfaceProps} />
      <View
        className="pointer-events-none absolute bottom-3 left-6 right-6 border-t-2 pt-2"
        style={BASELINE_STYLE}>
        <Text variant="small" numberOfLines={1} style={NAME_STYLE}>
          {signerName}
        </Text>
      </View>
    </View>
  );
}
