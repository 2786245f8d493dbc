import { formatCoordinates, parseCoordinates } from './coordinates';

it.each([
  '40.7178, -73.9535',
  ' 40.7178,-73.9535\n',
  '40.7178 -73.9535',
  '(40.7178, −73.9535)',
  '40,7178, -73,9535',
  '40,7178; -73,9535',
  '40,7178 -73,9535',
  '40,7178,-73,9535',
  '40.7178° N, 73.9535° W',
  '40,71780° N, 73,95350° W',
  'n40.7178 w73.9535',
  '73.9535 W 40.7178 N',
  'Lat: 40.7178, Long: -73.9535',
  `40°43'04.08"N 73°57'12.6"W`,
  '40° 43′ 4,08″ N, 73° 57′ 12,6″ W',
  'N 40° 43.068’ W 73° 57.21’',
  'geo:40.7178,-73.9535',
  'https://www.google.com/maps/@40.7178,-73.9535,17z',
  'https://www.google.com/maps/place/Shop/@40.7,-73.9,17z/data=!3d40.7178!4d-73.9535',
  'https://maps.apple.com/?ll=40.7178%2C-73.9535&q=Shop',
])('reads %j', (text) => {
  expect(parseCoordinates(text).coordinates).toEqual({
    lat: expect.closeTo(40.7178, 6),
    lng: expect.closeTo(-73.9535, 6),
  });
});

it.each([
  ['  ', 'empty'],
  ['Brooklyn', 'unreadable'],
  ['40.7 N, 73.9 S', 'unreadable'],
  ['40.7178', 'single_number'],
  ['40,7', 'single_number'],
  ['40,7,73', 'ambiguous'],
  ['139.7005, 35.6595', 'latitude_out_of_range'],
  ['40.7, 273.9', 'longitude_out_of_range'],
  ['https://maps.app.goo.gl/abc123', 'link_without_coordinates'],
])('refuses %j as %s', (text, expectedProblem) => {
  expect(parseCoordinates(text)).toEqual({ problem: expectedProblem });
});

it('formats a position to five decimals', () => {
  expect(formatCoordinates({ lat: 40.717812345, lng: -0.00000001 })).toBe('40.71781, 0');
});
