import { screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderWithServices } from '@test/support/renderWithServices';
import { fireGesture } from '@test/support/userActions';

import { LineChart } from './LineChart';

type Props = ComponentProps<typeof LineChart>;

const PROPS: Props = {
  description: 'Speed through a tack',
  series: [{ label: 'SOG', points: [6, 4.8, 5.75].map((y, index) => ({ x: index * 50, y })) }],
  xAxis: { label: 'Time', unit: 'seconds' },
  yAxis: { label: 'SOG', unit: 'speed', decimalCount: 2 },
};
const BEYOND_RIGHT_EDGE = { x: 10_000 };

async function renderChart(props: Partial<Props> = {}) {
  renderWithServices(await launchTestPhone(), <LineChart {...PROPS} {...props} />);
}

test('describes itself to screen readers', async () => {
  await renderChart();

  expect(screen.getByRole('img', { name: 'Speed through a tack' })).toBeOnTheScreen();
});

test('a tap shows the nearest value with its unit', async () => {
  await renderChart();

  await fireGesture('chart-tap', BEYOND_RIGHT_EDGE);

  expect(screen.getByText('5.75 kn')).toBeOnTheScreen();
});

test('a vertical drag fails the pan, so that the screen scrolls', async () => {
  await renderChart();

  expect(getByGestureTestId('chart-pan')).toMatchObject({
    config: { failOffsetYStart: -8, failOffsetYEnd: 8 },
  });
});

test('moving the cursor does not render the plot again', async () => {
  await renderChart();
  const plotProps = screen.UNSAFE_getByType(Svg).props;

  await fireGesture('chart-pan', { x: 50 }, BEYOND_RIGHT_EDGE);

  expect(screen.UNSAFE_getByType(Svg).props).toBe(plotProps);
});

test('names a horizontal reference line in the legend', async () => {
  await renderChart({ referenceLines: [{ axis: 'y', value: 6, label: 'Entry 6.0 kn' }] });

  expect(screen.getByText('Entry 6.0 kn')).toBeOnTheScreen();
});
