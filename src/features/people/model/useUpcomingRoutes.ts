import {addDays, routes, type Assignment, type Person} from '@vanside/contract';
import {useState} from 'react';
import type {DriverDay} from '@/entities/assignment';
import {usePages} from '@/shared/api';
import {useToday} from '@/shared/lib';

export function useUpcomingRoutes(driver: Person) {
  const today = useToday();
  const upcoming = usePages(routes.listUpcomingAssignments, {params: {id: driver.id}});
  const assignments = upcoming.items.filter(({date}) => date >= today);
  const [editing, setEditing] = useState<DriverDay>();
  const firstFreeDay = assignments.reduce(
    (free, {date}) => (date === free ? addDays(free, 1) : free),
    today,
  );

  return {
    upcoming,
    assignments,
    editing,
    assign: () => setEditing({driver, date: firstFreeDay}),
    change: (route: Assignment) => setEditing({driver, date: route.date, route}),
    stopEditing: () => setEditing(undefined),
  };
}
