const ARGENTINE = ['Buenos_Aires', 'Catamarca', 'Cordoba', 'Jujuy', 'Mendoza'];

/** Zones that go by two names. Browsers and phones disagree on which to report. */
const SAME_ZONES = [
  ...ARGENTINE.map(city => [`America/${city}`, `America/Argentina/${city}`]),
  ['Africa/Asmera', 'Africa/Asmara'],
  ['America/Coral_Harbour', 'America/Atikokan'],
  ['America/Godthab', 'America/Nuuk'],
  ['America/Indianapolis', 'America/Indiana/Indianapolis'],
  ['America/Louisville', 'America/Kentucky/Louisville'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Katmandu', 'Asia/Kathmandu'],
  ['Asia/Rangoon', 'Asia/Yangon'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Atlantic/Faeroe', 'Atlantic/Faroe'],
  ['Etc/UTC', 'UTC'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Pacific/Enderbury', 'Pacific/Kanton'],
  ['Pacific/Ponape', 'Pacific/Pohnpei'],
  ['Pacific/Truk', 'Pacific/Chuuk'],
];

type Arguments = Parameters<typeof Intl.DateTimeFormat>;

/**
 * Hermes on iOS takes only the names that the phone lists, which can be just one
 * of a pair. It would throw on every date of a firm that chose the other.
 */
export function withBothZoneNames(Format: typeof Intl.DateTimeFormat) {
  function create([locales, options]: Arguments) {
    try {
      return new Format(locales, options);
    } catch (error) {
      const asked = options?.timeZone ?? '';
      const timeZone = SAME_ZONES.find(pair => pair.includes(asked))?.find(
        name => name !== asked,
      );
      if (!timeZone) throw error;
      return new Format(locales, { ...options, timeZone });
    }
  }
  return new Proxy(Format, {
    construct: (_target, args: Arguments) => create(args),
    apply: (_target, _self, args: Arguments) => create(args),
  });
}
