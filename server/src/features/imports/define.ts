import {createMatcher, driverColumns, sharersIn, type Mention} from './drivers';
import type {Columns, DriverFieldsOf, Entry, FieldsOf, ImportRules, Importer} from './importer';
import {judgeEntries} from './judging';
import {mapInChunks} from './map-in-chunks';
import {fleetDrivers, rememberedMatches} from './memory';

// The casts here hold because every field of an entry has passed the rule of its column.

/** An import whose rule works out for itself whom each row is about. */
export function defineImporter<C extends Columns, Write>(
  rules: ImportRules<C, FieldsOf<C>, Write>,
): Importer {
  const fieldsOf = ({fields}: Entry) => fields as FieldsOf<C>;
  return {
    kind: rules.kind,
    columns: rules.columns,
    judge(entries, context) {
      const titled = entries.map(entry => ({
        ...entry,
        title: rules.titleOf?.(fieldsOf(entry)) ?? undefined,
      }));
      return judgeEntries(titled, fieldsOf, rows => rules.prepare(rows, context));
    },
  };
}

/** An import whose rows name drivers on the roster. Its rule sees only the rows that matched. */
export function defineDriverImporter<C extends Columns, Write>(
  rules: ImportRules<C, DriverFieldsOf<C>, Write> & {
    /** A row may name several drivers, parted by "|", and becomes one row for each. */
    sharedRows?: boolean;
  },
): Importer {
  const fieldsOf = ({fields, driver}: Entry) => ({...fields, driver}) as DriverFieldsOf<C>;
  return {
    kind: rules.kind,
    columns: {...driverColumns, ...rules.columns},
    async judge(entries, context) {
      const {db, caller, matches} = context;
      const match = createMatcher(await fleetDrivers(db, caller.fleetId), [
        ...(await rememberedMatches(db, caller.fleetId)),
        ...matches,
      ]);

      const matched = await mapInChunks(entries, entry => {
        const named = entry.fields as Mention;
        return (rules.sharedRows ? sharersIn(named) : [named]).map((mention): Entry => {
          const found: Entry = {...match(mention), ...entry, fields: {...named, ...mention}};
          const title =
            found.driver?.name ||
            mention.driverName ||
            mention.driverExternalId ||
            mention.driverPhone ||
            rules.titleOf?.(fieldsOf(entry));
          return {...found, title: title ?? undefined};
        });
      });
      return judgeEntries(matched.flat(), fieldsOf, rows => rules.prepare(rows, context));
    },
  };
}
