export interface DocumentTemplate {
  topic: string;
  body: string;
  goals: string;
}

const PLACEHOLDERS = ['[date]', '[what happened]'];

const CLOSING_PARAGRAPH =
  'If there is something we should know, add a comment when you sign, or message HR.';

export const DOCUMENT_TEMPLATES: DocumentTemplate[] = [
  {
    topic: 'Attendance',
    body: [
      'On [date] you were not at the station for the start of your shift. [what happened]',
      "A late start holds up your wave and moves your stops to other drivers. If you will be late or can't come in, tell dispatch before your shift starts.",
      CLOSING_PARAGRAPH,
    ].join('\n\n'),
    goals:
      "Be at the station by the start of every shift.\nCall out in Vanside as soon as you know you can't work.",
  },
  {
    topic: 'Safety',
    body: [
      'On [date] unsafe driving was recorded on your route. [what happened]',
      'No delivery is worth an injury. Keep to the speed limit, wear your seat belt, leave room ahead, and park before you pick up your phone.',
      CLOSING_PARAGRAPH,
    ].join('\n\n'),
    goals: 'Go through the event with a dispatcher.\nFinish every route without a safety event.',
  },
  {
    topic: 'Vehicle care',
    body: [
      'On [date] your van was not returned in the condition we expect. [what happened]',
      'The next driver depends on that van. Inspect it before you leave, report damage the same day, and bring it back clean and fueled.',
      CLOSING_PARAGRAPH,
    ].join('\n\n'),
    goals: 'Complete the inspection before every route.\nReturn the van clean and fueled.',
  },
];

/** Names the template placeholders left in `body`. Undefined when there are none. */
export function getPlaceholderMessage(body = ''): string | undefined {
  const remaining = PLACEHOLDERS.filter(placeholder => body.includes(placeholder));
  return remaining.length > 0 ? `Fill in ${remaining.join(' and ')}.` : undefined;
}
