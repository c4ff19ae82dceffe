import {buildIssueFormSchema} from './issueFormSchema';
import {DOCUMENT_TEMPLATES} from './templates';

const schema = buildIssueFormSchema('2027-01-07');
const WRITE_UP = {driverId: '7d1f0c52-3b9e-4a67-8c21-5e4d9b0a6f13', kind: 'WriteUp', body: 'Late.'};

it.each(DOCUMENT_TEMPLATES)('rejects the $topic template with unfilled placeholders', ({body}) => {
  expect(() => schema.validateSync({...WRITE_UP, body})).toThrow(
    'Fill in [date] and [what happened].',
  );
});

it('drops the hidden goals and dueDate of a write-up', () => {
  const values = {...WRITE_UP, goals: 'Be on time.', dueDate: '2027-01-01'};
  expect(schema.validateSync(values)).toMatchObject({goals: null, dueDate: null});
});
