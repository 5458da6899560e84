import { fireEvent, screen } from '@testing-library/react-native';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderWithServices } from '@test/support/renderWithServices';

import { DataTable } from './DataTable';

async function renderTable(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    key: index,
    label: `Leg ${index + 1}`,
    values: ['5.4', index === 0 ? '—' : '92'],
  }));
  renderWithServices(
    await launchTestPhone(),
    <DataTable
      columns={[
        { label: 'SOG', unit: 'speed' },
        { label: 'Polar', unit: 'percent' },
      ]}
      rows={rows}
    />,
  );
}

test('reads a row with its headings and units', async () => {
  await renderTable(2);

  expect(screen.getByLabelText('Leg 1, SOG 5.4 knots, Polar no reading')).toBeOnTheScreen();
});

test('omits a column that has no value in any row', async () => {
  await renderTable(1);

  expect(screen.getByLabelText('Leg 1, SOG 5.4 knots')).toBeOnTheScreen();
});

test('stacks values with their units when the columns do not fit', async () => {
  await renderTable(1);

  fireEvent(screen.getByText('Leg 1'), 'layout', { nativeEvent: { layout: { width: 150 } } });

  expect(screen.getByText('5.4 kn')).toBeOnTheScreen();
});

test('keeps its columns in a narrow table whose labels are short', async () => {
  await renderTable(2);

  fireEvent(screen.getByText('Leg 1'), 'layout', { nativeEvent: { layout: { width: 300 } } });

  expect(screen.getByText('92')).toBeOnTheScreen();
});

test('renders only the first 30 rows', async () => {
  await renderTable(35);

  expect(screen.getAllByText(/^Leg/)).toHaveLength(30);
});

test('Show more renders the next rows', async () => {
  await renderTable(35);

  fireEvent.press(screen.getByRole('button', { name: 'Show more (5)' }));

  expect(screen.getByText('Leg 35')).toBeOnTheScreen();
});
