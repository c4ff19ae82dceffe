import {isPublished, formatMissingMetrics, type ScoreEntry} from '@vanside/contract';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Card} from '@/components/ui/card';
import {Text} from '@/components/ui/text';
import {useTheme} from '@/components/ui/theme';
import {TierBadge} from '@/entities/score';
import {formatAdvice, formatTierDistance} from '../model/advice';
import type {ScoreReport} from '../model/useScoreReport';
import {ScoreDelta} from './ScoreDelta';
import {ScoreRing} from './ScoreRing';

// Below this width the text wraps under the ring.
const MIN_TEXT_WIDTH = 120;

function getSummaryText(entry: ScoreEntry | undefined) {
  if (!entry) return {title: 'No score this week', detail: 'Nothing has been published for it.'};
  if (!isPublished(entry))
    return {title: 'Not published yet', detail: `${formatMissingMetrics(entry)}.`};
  return {title: formatTierDistance(entry.overall), detail: formatAdvice(entry)};
}

const formatRevision = ({revisedFrom, overall}: ScoreEntry) =>
  revisedFrom === overall ? 'Revised' : `Revised from ${revisedFrom}`;

export function ScoreSummaryCard({report: {entry, delta, isLatestWeek}}: {report: ScoreReport}) {
  const {textScale} = useTheme();
  const {title, detail} = getSummaryText(entry);
  return (
    <Card className="pb-2">
      <View className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-3">
        <ScoreRing overall={entry?.overall ?? undefined} />
        <View className="shrink grow gap-2" style={{flexBasis: MIN_TEXT_WIDTH * textScale}}>
          {entry?.tier && <TierBadge tier={entry.tier} />}
          <View>
            <Text variant="strong">{title}</Text>
            <Text variant="small">{detail}</Text>
          </View>
        </View>
      </View>
      <View className="min-h-9 flex-row flex-wrap content-center items-center justify-between gap-2 border-t border-line pt-2">
        {entry?.tier ? (
          <ScoreDelta delta={delta} isLatestWeek={isLatestWeek} />
        ) : (
          <Text variant="small">A week with no score never counts as zero.</Text>
        )}
        {entry?.revisedAt && <Badge tone="action" label={formatRevision(entry)} />}
      </View>
    </Card>
  );
}
