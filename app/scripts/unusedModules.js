/**
 * Metro does not shake trees, so a library's index pulls in all that it has.
 * In the phone bundles, each of these imports resolves to an empty module.
 */
const UNUSED_MODULES = [
  {
    // Only Calendar. The rest brings moment, all of lodash and a list library.
    importer: 'react-native-calendars/src/index.ts',
    imports: [
      './agenda',
      './calendar-list',
      './calendar-list/new',
      './expandableCalendar',
      './expandableCalendar/AgendaList/agendaList',
      './expandableCalendar/Context/asCalendarConsumer',
      './expandableCalendar/Context/Provider',
      './expandableCalendar/WeekCalendar/new',
      './Profiler',
      './timeline-list',
      './timeline/Timeline',
    ],
  },
  {
    // Only BarChart.
    importer: 'react-native-gifted-charts/dist/index.js',
    imports: [
      './BubbleChart',
      './CandleStickChart',
      './LineChart',
      './LineChart/LineChartBicolor',
      './PieChart',
      './PieChartPro',
      './PopulationPyramid',
      './RadarChart',
    ],
  },
  {
    importer: 'gifted-charts-core/dist/index.js',
    imports: [
      './BubbleChart',
      './CandleStickChart',
      './LineChart',
      './LineChart/LineChartBiColor',
      './PieChart',
      './PieChart/main',
      './PieChart/pro',
      './PopulationPyramid',
      './RadarChart',
    ],
  },
  {
    // A CSS parser, for a logo in the middle of the code.
    importer: 'react-native-qrcode-svg/src/LogoSVG/index.native.js',
    imports: ['react-native-svg/css'],
  },
  // zod imports its English messages separately.
  { importer: 'zod/v4/classic/external.js', imports: ['../locales/index.js'] },
  { importer: 'zod/v4/core/index.js', imports: ['../locales/index.js'] },
];

function isUnused(importerPath, moduleName) {
  const file = importerPath.replaceAll('\\', '/');
  return UNUSED_MODULES.some(
    ({ importer, imports }) =>
      imports.includes(moduleName) &&
      file.endsWith(`/node_modules/${importer}`),
  );
}

module.exports = { UNUSED_MODULES, isUnused };
