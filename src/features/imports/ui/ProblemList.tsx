import {countOf, limits, routes, type ImportRecord} from '@vanside/contract';
import {DividedRows} from '@/components/ui/card';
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
        <DividedRows>
          {items.map(row => (
            <ProblemRow key={row.position} row={row} />
          ))}
          {items.length < counts.problem && (
            <Text variant="small">
              {`The details of ${countOf(counts.problem - items.length, 'row')} aren't kept.`}
            </Text>
          )}
        </DividedRows>
      )}
    </QueryView>
  );
}
