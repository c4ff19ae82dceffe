const GENERAL_TIP =
  'Think back to what led up to it. More space and a little less speed buy time for most surprises.';

const EVENT_TYPES = [
  {
    key: 'followingDistance',
    label: 'Following distance',
    aliases: ['Tailgating', 'Close following', 'Following too close'],
    tip: 'Pick a marker as the car ahead passes it, and count four seconds before you reach it.',
  },
  {
    key: 'speeding',
    label: 'Speeding',
    aliases: ['Speeding violation', 'Speeding violations'],
    tip: 'Check your speed at every limit sign and on every downhill. Running behind? Tell dispatch instead of making it up on the road.',
  },
  {
    key: 'hardBraking',
    label: 'Hard braking',
    aliases: ['Hard brake', 'Harsh brake', 'Harsh braking', 'Braking'],
    tip: 'Look a block ahead and come off the gas early. A loaded van needs more room to stop than a car.',
  },
  {
    key: 'stopSign',
    label: 'Stop sign',
    aliases: ['Rolling stop', 'Stop sign violation'],
    tip: 'Stop behind the line until the van settles, then look left, right and left again.',
  },
  {
    key: 'trafficSignal',
    label: 'Sign or signal',
    aliases: ['Sign/signal violations', 'Sign violations', 'Traffic light violation', 'Red light'],
    tip: 'Read signs early, and expect a light that has been green for a while to change. Stop on yellow when you safely can.',
  },
  {
    key: 'distraction',
    label: 'Distraction',
    aliases: ['Driver distraction', 'Distracted driving'],
    tip: 'Check the next stop before you pull away. Anything that takes more than a glance can wait until you park.',
  },
  {
    key: 'phoneUse',
    label: 'Phone use',
    aliases: ['Cell phone', 'Mobile usage'],
    tip: 'Keep the phone in its mount, and shift into park before you touch it, even for dispatch.',
  },
  {
    key: 'seatBelt',
    label: 'Seat belt',
    aliases: ['No seat belt', 'Seat belt violation', 'Seat belt compliance', 'Seat belt off'],
    tip: 'Buckle up before you shift out of park, even when the next stop is two doors down.',
  },
  {
    key: 'hardTurn',
    label: 'Hard turn',
    aliases: ['Harsh turn', 'Hard corner', 'Hard cornering'],
    tip: 'Finish braking before the turn. If packages shift behind you, it was too fast.',
  },
  {
    key: 'hardAcceleration',
    label: 'Hard acceleration',
    aliases: ['Hard accel', 'Harsh acceleration', 'Acceleration'],
    tip: 'Ease onto the gas, and wait for a gap that you can take without rushing.',
  },
  {
    key: 'backing',
    label: 'Backing',
    aliases: ['Reversing', 'Unsafe backing'],
    tip: 'Park so that you can leave forward. If you must back up, get out and look first.',
  },
  {
    key: 'drowsiness',
    label: 'Drowsiness',
    aliases: ['Drowsy', 'Driver drowsiness', 'Fatigue'],
    tip: 'Pull over somewhere safe and tell dispatch. A late route beats driving tired.',
  },
  {
    key: 'other',
    label: 'Other',
    aliases: [],
    tip: GENERAL_TIP,
  },
] as const;

export interface SafetyEventType {
  key: (typeof EVENT_TYPES)[number]['key'];
  label: string;
  tip: string;
}

export const SAFETY_EVENT_LABELS = EVENT_TYPES.map(({label}) => label);

/** "HARD-BRAKING", "hard_braking" and "HardBraking" normalize to the same string. */
const normalizeType = (type: string) => type.toLowerCase().replace(/[\s_/-]/g, '');

const typesByAlias = new Map<string, SafetyEventType>(
  EVENT_TYPES.flatMap(({aliases, ...eventType}) =>
    [eventType.label, ...aliases].map(alias => [normalizeType(alias), eventType] as const),
  ),
);

/** "LANE_DEPARTURE" or "LaneDeparture" → "Lane departure". Text with spaces is already a label. */
function formatTypeCode(type: string): string {
  if (type.includes(' ')) return type;
  const spaced = type.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[_-]+/g, ' ');
  return spaced.charAt(0).toUpperCase() + spaced.slice(1).toLowerCase();
}

/** Maps a provider's spelling of `type` to a display label and a coaching tip. */
export function getSafetyEventType(type: string): SafetyEventType {
  const knownType = typesByAlias.get(normalizeType(type));
  return knownType ?? {key: 'other', label: formatTypeCode(type), tip: GENERAL_TIP};
}
