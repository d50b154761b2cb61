const listed = (words: string) => words.trim().split(/\s+/);

/** Each word as we index it, with the other ways in which people write it. */
const WRITTEN_AS = {
  apartment: 'apt apts aptt aptts appt appts apartments appartment appartments',
  avenue: 'ave av',
  bazar: 'bazaar bzr बाजार',
  block: 'blk ब्लॉक ब्लाक',
  boulevard: 'blvd bd',
  building: 'bldg',
  cantonment: 'cantt cant',
  centre: 'center ctr',
  chowk: 'chk chauk chauraha circle crossroads चौक चौराहा',
  colony: 'col clny कॉलोनी कालोनी',
  complex: 'cmplx comp',
  district: 'dist distt जिला',
  drive: 'dr',
  enclave: 'encl enc',
  expressway: 'expy expwy',
  extension: 'ext extn',
  feet: 'ft foot fit futa',
  floor: 'flr',
  garden: 'gardens',
  government: 'govt',
  gurdwara: 'gurudwara gurudvara',
  highway: 'hwy',
  hospital: 'hosp अस्पताल',
  industrial: 'ind indl indus',
  junction: 'jn jct',
  lane: 'ln',
  layout: 'lyt',
  marg: 'मार्ग',
  market: 'mkt मार्केट',
  mohalla: 'moh मोहल्ला',
  nagar: 'ngr nagara नगर',
  phase: 'ph फेज फेस',
  pocket: 'pkt',
  railway: 'rly',
  road: 'rd raod rode रोड',
  school: 'sch स्कूल',
  sector: 'sec sect sctr सेक्टर सैक्टर ਸੈਕਟਰ સેક્ટર সেক্টর',
  society: 'soc socy',
  square: 'sq',
  station: 'stn',
  strasse: 'str',
  street: 'st gali galli गली',
  temple: 'mandir मंदिर',
  tower: 'towers',
  university: 'univ',
  village: 'vill vil vpo गांव ग्राम',
  ward: 'वार्ड',
  a: 'ए',
  b: 'बी',
  c: 'सी',
  d: 'डी',
  e: 'ई',
  f: 'एफ',
  '1st': 'first ist',
  '2nd': 'second iind',
  '3rd': 'third iiird',
  '4th': 'fourth',
  '5th': 'fifth',
};

export const STANDARD_FORMS = new Map(
  Object.entries(WRITTEN_AS).flatMap(([word, others]) =>
    listed(others).map(other => [other, word]),
  ),
);

/** These say what sort of place it is, and not which one. */
export const COMMON_WORDS = new Set(
  listed(`apartment area avenue bank bazar block boulevard building centre chowk
    city clinic college colony complex cross drive east enclave estate extension
    garden gate government ground highway hospital hotel industrial khand lane layout
    main marg market nagar new north office old park path phase public road rue rural
    school sector society south square station strasse street tower urban vihar west`),
);

export const PARTS_OF_A_TOWN = new Set(
  listed('city east north rural south urban west'),
);

/** A name that ends in one of these is a neighbourhood's. */
export const LOCALITY_ENDINGS = new Set(
  listed('area colony enclave khand layout nagar vihar'),
);

/** Written apart from a name or run into it: Gomti Nagar, Gomtinagar. */
export const NAME_ENDINGS = listed(
  'nagar puram pura puri pur ganj bagh vihar gaon halli palya majra wadi wala garh',
);

export const BEFORE_AN_AREA = listed(
  'at district mohalla po taluk taluka teh tehsil village',
);

/** A name with one of these is an area's or a street's, and not a building's. */
export const AREA_WORDS = new Set([
  ...BEFORE_AN_AREA,
  ...LOCALITY_ENDINGS,
  ...listed('bazar chowk lane marg market road street'),
]);

/** These say nothing about where a place is. */
export const FILLER_WORDS = new Set([
  ...BEFORE_AN_AREA,
  ...listed(
    'and de in india inside no number of part sh shree shri sri the to के की',
  ),
]);

/** Areas that are known by a number, as in Sector 35 or Phase II. */
export const NUMBERED_AREAS = listed(
  'sector phase block pocket ward stage zone scheme',
);

export const NUMBERED_STREETS = listed('street lane road');

/** Every locality has a Block A and a Street 2 of its own, where a town has one Sector 35. */
export const IN_EVERY_LOCALITY = /^(block|pocket|street|lane|road|cross|main):/;

/** New Ashok Nagar is not in Ashok Nagar, and Sector 15A or 15 West need not be in Sector 15. */
export const MAKES_ANOTHER_PLACE =
  /^(east|extension|industrial|new|north|old|south|west|i{1,3}|iv|[a-z]+:\d+[ainsw])$/;

export const WHOLE_NUMBERED_AREA = /^[a-z]+:\d+$/;

/** Such as `sector:35c`, with its area and its letter. */
export const LETTERED_PART = /\b([a-z]+:\d+)([a-z])\b/;

/** The last digit of Block C1, C1 Block or Phase 3B-2, which is finer than maps go. */
export const SUB_PART =
  /(?<=\b(?:block|blk|pocket|pkt|phase|ph|sector|sec)\W{0,3}\d{0,3}\W?[a-z][ -]?)\d\b|(?<=\b[a-z][ -]?)\d(?=\W{0,3}(?:block|blk))/gi;

/** Some towns name an area by a letter and a number: F-6, or its part F-6/2. */
export const CODED_AREA = /^([a-z]\d\d?)(\/\d)?$/;

/** A locality's houses, shops and booths, and a building's flats, are each numbered apart. */
export type Series = 'house' | 'shop' | 'booth' | 'flat';

const numberedAs = (series: Series, words: string) =>
  listed(words).map(word => [word, series] as const);

export const DOOR_WORDS = new Map([
  ...numberedAs(
    'house',
    'house hno hn makan door dno plot property kothi quarter qtr villa bungalow site मकान प्लॉट',
  ),
  ...numberedAs('shop', 'shop sco scf showroom दुकान'),
  ...numberedAs('booth', 'booth'),
  ...numberedAs('flat', 'flat fno apartment unit suite room office फ्लैट'),
]);

/** Other shops may lie in a building that has a number of its own. */
export const FREESTANDING_SHOPS = listed('sco scf booth');

/** Also the last word of a name, as in "Post Office 12" or "Shanti Apartment 12". */
export const DOOR_WORDS_IN_NAMES = listed('apartment office');

export const OTHER_NUMBERED_THINGS = listed(
  'box chak gate khasra old pillar platform pole survey sy tower type wing',
);

/** English puts these before a landmark, and Hindi after it. */
export const NEAR_BEFORE = new Set(
  listed(`near nr nearby opposite opp behind beside besides adjoining adjacent
    adj next above below facing backside front infront off निकट`),
);
export const NEAR_AFTER = new Set(
  listed('paas samne saamne peeche piche पास सामने पीछे नजदीक'),
);

export const ROMAN_NUMERALS = listed('i ii iii iv v vi vii viii ix x xi xii');
