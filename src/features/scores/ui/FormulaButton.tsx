import {
  METRICS,
  METRIC_LABELS,
  METRIC_SCALES,
  POINTS_POSSIBLE,
  TIERS,
  TIER_FLOORS,
  metricInWords,
  pointsFor,
  type Metric,
  type Tier,
} from '@vanside/contract';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import {useState} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Button} from '@/components/ui/button';
import {DividedRows} from '@/components/ui/card';
import {ListRow} from '@/components/ui/list-row';
import {Sheet} from '@/components/ui/sheet';
import {Text} from '@/components/ui/text';
import {TIER_TONES} from '@/entities/score';

const TITLE = 'How the score works';

const formatMetricRule = (metric: Metric) =>
  metric === 'safetyEvents'
    ? `Each event costs ${POINTS_POSSIBLE[metric] - pointsFor(metric, 1)} points`
    : `Full points at ${metricInWords(metric, METRIC_SCALES[metric].full)}`;

const formatTierRange = (tier: Tier) =>
  tier === 'Poor' ? `Poor under ${TIER_FLOORS.Fair}` : `${tier} from ${TIER_FLOORS[tier]}`;

export function FormulaButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="ghost"
        size="medium"
        icon={CircleQuestionMark}
        label={TITLE}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={TITLE}
        description="Four things add up to 100 points, for a week that runs from Sunday to Saturday. Drivers never see each other's scores.">
        <DividedRows>
          {METRICS.map(metric => (
            <ListRow
              key={metric}
              title={METRIC_LABELS[metric]}
              subtitle={formatMetricRule(metric)}
              trailing={<Text variant="label">{`${POINTS_POSSIBLE[metric]} points`}</Text>}
            />
          ))}
        </DividedRows>
        <View className="flex-row flex-wrap gap-2">
          {TIERS.map(tier => (
            <Badge key={tier} tone={TIER_TONES[tier]} label={formatTierRange(tier)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
