import days from '../../../src/data/days.json';

/** Progress with the first `count` days completed. */
export function daysDone(count) {
  return days.slice(0, count).map(({ number, mealIds }) => ({
    day: number,
    state: 'completed',
    mealsCooked: Object.values(mealIds),
    completedAt: '2027-01-02T23:00:00.000Z',
  }));
}

export function reminder(id, fields = {}) {
  return {
    id,
    time: '18:00',
    weekdays: [1, 2, 3, 4, 5],
    label: 'Start dinner',
    target: 'meal',
    enabled: false,
    osNotificationIds: [],
    ...fields,
  };
}
