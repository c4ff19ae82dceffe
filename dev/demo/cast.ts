import type {PersonSeed} from '../../server/test/people';

export interface FleetCast {
  name: string;
  timezone: string;
  cameraIntegration: boolean;
  station: string;
  areaCode: string;
  dispatcher: string;
  hr: string;
  /** The first is the driver whose day the demo tells; the second is a test login too. */
  drivers: string[];
}

export const CASTS: FleetCast[] = [
  {
    name: 'Cascade Parcel',
    timezone: 'America/Los_Angeles',
    cameraIntegration: true,
    station: 'DWA7 Kent',
    areaCode: '206',
    dispatcher: 'Luis Ortega',
    hr: 'Hana Sato',
    drivers: `Maya Chen, Theo Brandt, Dele Okafor, Ana Ruiz, Jon Weiss, Priya Nair, Minh Nguyễn,
      Grace Adeyemi, Sam Whitaker, Oksana Melnyk, Marcus Bell, Leilani Kealoha, Tomás Herrera,
      Erin Gallagher, Yusuf Abdi, Noor Haddad, Caleb Foster, Jasmine Park, Andre Baptiste,
      Ingrid Solberg, Ravi Menon, Bianca Rossi, Wes Holloway, Keisha Turner`.split(/,\s+/),
  },
  {
    name: 'Lakeshore Last Mile',
    timezone: 'America/Chicago',
    cameraIntegration: false,
    station: 'DCH4 Cicero',
    areaCode: '312',
    dispatcher: 'Renee Kowalski',
    hr: 'Omar Farouk',
    drivers: `Darnell Hayes, Sofia Marin, Piotr Zielinski, Tasha Greene, Eli Rosen, Mei Lin,
      Victor Salas, Bridget Doyle`.split(/,\s+/),
  },
];

// Numbers from 555-0100 to 555-0199 are set aside for fiction.
const phoneOf = ({areaCode}: FleetCast, line: number) => `+1${areaCode}5550${line}`;

export const dispatchDeskPhone = (cast: FleetCast) => phoneOf(cast, 139);

export function peopleOf(cast: FleetCast): (PersonSeed & {phone: string})[] {
  return [
    {name: cast.dispatcher, role: 'Dispatcher', phone: phoneOf(cast, 140)},
    {name: cast.hr, role: 'HR', phone: phoneOf(cast, 141)},
    ...cast.drivers.map((name, index) => ({
      name,
      role: 'Driver' as const,
      phone: phoneOf(cast, 142 + index),
      externalId: `A${cast.areaCode}DRV${4100 + index * 7}`,
      payrollId: String(100_230 + index),
    })),
  ];
}

/** For each fleet: its first driver, its dispatcher, its HR person and a second driver. */
export const TEST_LOGIN_PHONES = CASTS.flatMap(cast =>
  [142, 140, 141, 143].map(line => phoneOf(cast, line)),
);
