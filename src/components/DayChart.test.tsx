import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton } from '../../test/formActions';
import { renderScreen } from '../../test/render';
import { DayChart } from './DayChart';

const DAYS = [0, 2, 0, 0, 0, 0, 0, 1].map((value, index) => ({
  date: `2027-03-${10 + index}`,
  value,
  valueText: String(value),
  description: `${value} due`,
}));

async function renderChart(width: number) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 800, scale: 2, fontScale: 1 });
  const onPressDay = jest.fn();
  await renderScreen(() => <DayChart days={DAYS} today="2027-03-10" onPressDay={onPressDay} />);
  return onPressDay;
}

afterEach(() => jest.restoreAllMocks());

describe('DayChart', () => {
  it('has a button for each day with a value', async () => {
    await renderChart(390);

    expect(screen.getAllByRole('button', { name: /due$/ })).toHaveLength(2);
  });

  it('opens a day from a list when a day is narrower than a touch target', async () => {
    const onPressDay = await renderChart(320);

    await pressButton('Thursday, March 11, 2 due. Wednesday, March 17, 1 due');
    await pressButton('Wednesday, March 17, 1 due');

    expect(onPressDay).toHaveBeenCalledWith('2027-03-17');
  });
});
