import {formatRouteSummary, type Person} from '@vanside/contract';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import {Badge} from '@/components/ui/badge';
import {Button} from '@/components/ui/button';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {SectionTitle} from '@/components/ui/section-title';
import {SkeletonRows} from '@/components/ui/skeleton';
import {AssignSheet} from '@/entities/assignment';
import {useFleetClock} from '@/shared/lib';
import {preventSegmentBreaks} from '@/shared/lib/lineBreaks';
import {QueryView} from '@/shared/ui/QueryView';
import {useUpcomingRoutes} from '../model/useUpcomingRoutes';

export function UpcomingRoutes({driver}: {driver: Person}) {
  const clock = useFleetClock();
  const {upcoming, assignments, editing, assign, change, stopEditing} = useUpcomingRoutes(driver);

  return (
    <>
      <SectionTitle title="Routes" />
      <QueryView query={upcoming} skeleton={<SkeletonRows count={2} />}>
        {() => (
          <Card divided>
            {assignments.map(assignment => (
              <ListRow
                key={assignment.id}
                leading={<IconTile icon={Route} />}
                title={clock.day(assignment.date, 'dddd, MMM D')}
                subtitle={preventSegmentBreaks(formatRouteSummary(assignment))}
                trailing={
                  assignment.seenAt ? (
                    <Badge tone="good" label="Seen" />
                  ) : (
                    <Badge tone="caution" label="Not seen" />
                  )
                }
                onPress={() => change(assignment)}
              />
            ))}
            {upcoming.hasNextPage && (
              <Button
                variant="ghost"
                size="medium"
                label="Show later days"
                onPress={upcoming.fetchNextPage}
              />
            )}
            <Button
              variant="dashed"
              size="medium"
              icon={Plus}
              label="Assign a route"
              onPress={assign}
            />
          </Card>
        )}
      </QueryView>
      {editing && <AssignSheet {...editing} onClose={stopEditing} />}
    </>
  );
}
