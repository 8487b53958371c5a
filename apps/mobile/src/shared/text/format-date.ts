const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { month: 'short', day: 'numeric' },
  dayWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  month: { month: 'long' },
  monthWithYear: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof FORMAT_OPTIONS;

// Constructing a formatter costs far more than using one.
const formatters: Partial<Record<DateFormat, Intl.DateTimeFormat>> = {};

export function formatDate(isoDate: string, format: DateFormat): string {
  formatters[format] ??= new Intl.DateTimeFormat(undefined, FORMAT_OPTIONS[format]);
  return formatters[format].format(new Date(isoDate));
}
