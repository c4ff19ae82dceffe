import {createProgress} from '@gluestack-ui/core/progress/creator';
import {View} from 'react-native';
import {usePalette, type Color} from '../theme';

const Progress = createProgress({Root: View, FilledTrack: View});

interface ProgressBarProps {
  label: string;
  value: number;
  max?: number;
  tone?: Color;
}

export function ProgressBar({label, value, max = 1, tone = 'action'}: ProgressBarProps) {
  const backgroundColor = usePalette()[tone];
  return (
    <Progress
      aria-label={label}
      // gluestack's defaults for these two are not valid on a progress bar.
      aria-orientation={undefined}
      tabIndex={undefined}
      value={(value / max) * 100}
      className="h-1.5 overflow-hidden rounded-full bg-line">
      <Progress.FilledTrack className="rounded-full" style={{backgroundColor}} />
    </Progress>
  );
}
