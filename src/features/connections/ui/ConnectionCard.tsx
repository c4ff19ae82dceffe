import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Button} from '@/components/ui/button';
import {Card, Divider} from '@/components/ui/card';
import {Fact} from '@/components/ui/fact';
import {IconTile} from '@/components/ui/icon-tile';
import {Text} from '@/components/ui/text';
import {useFleetClock} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import type {ConnectionSummary} from '../model/summaries';
import {ProblemRow} from './ProblemRow';

const ICONS = {Routing: Route, Payroll: Wallet, Safety: ShieldCheck, Scorecard: Gauge};

export function ConnectionCard({title, lastActivity, facts, problems, actions}: ConnectionSummary) {
  const clock = useFleetClock();
  const {open} = useNavigate();
  const hasProblems = problems.length > 0;

  return (
    <Card aria-label={title}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={ICONS[title]} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text role="heading" aria-level={2} variant="strong">
              {title}
            </Text>
            {hasProblems && <Badge tone="caution" label="Needs you" />}
            {!hasProblems && lastActivity && <Badge tone="good" label="All good" />}
          </View>
          <Text variant="small">
            {lastActivity
              ? `${clock.dayAndTimeOf(lastActivity.occurredAt)} · ${lastActivity.actorName}`
              : 'No activity yet'}
          </Text>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-3">
        {facts.map(fact => (
          <Fact key={fact.label} {...fact} className="grow basis-20" />
        ))}
      </View>
      {problems.map(problem => (
        <ProblemRow key={problem.label} {...problem} />
      ))}
      <View className="flex-row gap-3">
        {actions.map(({label, destination}) => (
          <Button
            key={label}
            className="flex-1"
            variant="outline"
            size="medium"
            label={label}
            aria-label={`${title}: ${label}`}
            onPress={() => open(...destination)}
          />
        ))}
      </View>
    </Card>
  );
}
