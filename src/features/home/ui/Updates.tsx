import {countOf, daysBetween, type Today} from '@vanside/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {TierBadge} from '@/entities/score';
import {useFleetClock, useToday} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {documentsToSign, scoreTrend} from '../model/words';

const ABSENCE_NOTICE_DAYS = 7;

type Part<Name extends keyof Today> = NonNullable<Today[Name]>;

function ScoreRow(score: Part<'score'>) {
  const {open} = useNavigate();
  return (
    <ListRow
      leading={<IconTile icon={Gauge} />}
      title={`Weekly score ${score.overall}`}
      subtitle={scoreTrend(score)}
      trailing={<TierBadge tier={score.tier} />}
      onPress={() => open('Score', {weekStart: undefined})}
    />
  );
}

function ToSignRow(toSign: Part<'toSign'>) {
  const {open} = useNavigate();
  const {isOverdue, ...words} = documentsToSign(toSign, useToday());
  return (
    <ListRow
      {...words}
      chevron
      leading={<IconTile icon={FilePenLine} tone={isOverdue ? 'danger' : 'caution'} />}
      onPress={() =>
        toSign.count === 1 ? open('Document', {id: toSign.id}) : open('DocumentList')
      }
    />
  );
}

function ToReviewRow({count, id}: Part<'toReview'>) {
  const {open} = useNavigate();
  return (
    <ListRow
      chevron
      leading={<IconTile icon={ShieldAlert} tone="caution" />}
      title={`${countOf(count, 'safety event')} to review`}
      subtitle="See what was recorded"
      onPress={() => (count === 1 ? open('SafetyEvent', {id}) : open('Safety'))}
    />
  );
}

function ComingAbsenceRow({id, type, startDate, endDate}: Part<'absence'>) {
  const {open} = useNavigate();
  const {day} = useFleetClock();
  return (
    <ListRow
      chevron
      leading={<IconTile icon={CalendarOff} tone="info" />}
      title={type === 'CallOut' ? 'You called out' : 'Time off coming up'}
      subtitle={startDate === endDate ? day(startDate) : `${day(startDate)} to ${day(endDate)}`}
      onPress={() => open('Request', {id})}
    />
  );
}

export function Updates({day: {date, score, toSign, toReview, absence}}: {day: Today}) {
  const daysUntilAbsence = absence ? daysBetween(date, absence.startDate) : 0;
  const comingAbsence =
    daysUntilAbsence > 0 && daysUntilAbsence <= ABSENCE_NOTICE_DAYS ? absence : null;
  if (!(score ?? toSign ?? toReview ?? comingAbsence)) return null;
  return (
    <Card divided>
      {score && <ScoreRow {...score} />}
      {toSign && <ToSignRow {...toSign} />}
      {toReview && <ToReviewRow {...toReview} />}
      {comingAbsence && <ComingAbsenceRow {...comingAbsence} />}
    </Card>
  );
}
