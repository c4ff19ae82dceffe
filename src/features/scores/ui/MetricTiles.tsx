import {
  METRICS,
  METRIC_LABELS,
  POINTS_POSSIBLE,
  metricInWords,
  pointsFor,
  type Metric,
  type PartialMetrics,
} from '@vanside/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {Card} from '@/components/ui/card';
import {Icon} from '@/components/ui/icon';
import {ProgressBar} from '@/components/ui/progress-bar';
import {Text} from '@/components/ui/text';

interface MetricTileProps {
  metric: Metric;
  value: number | null;
  onPress?: () => void;
}

function MetricTile({metric, value, onPress}: MetricTileProps) {
  const label = METRIC_LABELS[metric];
  const maxPoints = POINTS_POSSIBLE[metric];
  const points = value === null ? 0 : Number(pointsFor(metric, value).toFixed(1));
  const valueText = value === null ? '–' : metricInWords(metric, value);
  const accessibilityLabel =
    value === null
      ? `${label}: unknown`
      : `${label}: ${valueText}, ${points} of ${maxPoints} points`;

  return (
    <Card onPress={onPress} className="shrink grow basis-2/5 px-3.5 py-3">
      <View
        accessible={!onPress}
        role="img"
        aria-label={accessibilityLabel}
        className="grow justify-between gap-0.5">
        <View className="flex-row items-center justify-between">
          <Text variant="small" className="shrink">
            {label}
          </Text>
          {onPress && <Icon as={ChevronRight} size={18} tone="action" />}
        </View>
        <View className="gap-1.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="title">{valueText}</Text>
            {value !== null && <Text variant="caption">{`${points} / ${maxPoints}`}</Text>}
          </View>
          <ProgressBar label={label} value={points} max={maxPoints} />
        </View>
      </View>
    </Card>
  );
}

interface MetricTilesProps {
  metrics: PartialMetrics | undefined;
  onOpenSafetyEvents: () => void;
}

export function MetricTiles({metrics, onOpenSafetyEvents}: MetricTilesProps) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {METRICS.map(metric => (
        <MetricTile
          key={metric}
          metric={metric}
          value={metrics?.[metric] ?? null}
          onPress={metric === 'safetyEvents' ? onOpenSafetyEvents : undefined}
        />
      ))}
    </View>
  );
}
