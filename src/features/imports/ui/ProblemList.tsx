import {countOf, limits, routes, type ImportRecord} from '@vanside/contract';
import {View} from 'react-native';
import {CardRow} from '@/components/ui/card';
import {Skeleton} from '@/components/ui/skeleton';
import {Text} from '@/components/ui/text';
import {useRead} from '@/shared/api';
import {QueryView} from '@/shared/ui/QueryView';
import {ProblemRow} from './ProblemRow';

/** The stored problem rows of an applied import. */
export function ProblemList({record: {id, counts}}: {record: ImportRecord}) {
  const query = useRead(
    routes.listImportProblems,
    {params: {id}, query: {limit: limits.pageRows}},
    {persist: false},
  );
  return (
    <QueryView query={query} skeleton={<Skeleton className="my-3 h-12" />}>
      {({items}) => (
        <View>
          {items.map((row, index) => (
            <CardRow key={row.position} first={index === 0}>
              <ProblemRow row={row} />
            </CardRow>
          ))}
          {items.length < counts.problem && (
            <CardRow first={items.length === 0}>
              <Text variant="small">
                {`The details of ${countOf(counts.problem - items.length, 'row')} aren't kept.`}
              </Text>
            </CardRow>
          )}
        </View>
      )}
    </QueryView>
  );
}
