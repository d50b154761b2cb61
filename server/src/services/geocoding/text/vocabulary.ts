const listed = (words: string) => words.trim().split(/\s+/);

/** Each word as we index it, with the other ways in which people write it. */
const WRITTEN_AS = {
  apartment: 'apt apts appt appts apartments appartment',
  avenue: 'ave av',
  bazar: 'bazaar bzr बाजार',
  block: 'blk ब्लॉक ब्लाक',
  boulevard: 'blvd bd',
  building: 'bldg',
  cantonment: 'cantt cant',
  centre: 'center ctr',
  chowk: 'chk चौक',
  colony: 'col clny कॉलोनी कालोनी',
  complex: 'cmplx',
  district: 'dist distt जिला',
  drive: 'dr',
  enclave: 'encl enc',
  expressway: 'expy expwy',
  extension: 'ext extn',
  floor: 'flr',
  government: 'govt',
  gurdwara: 'gurudwara gurudvara',
  highway: 'hwy',
  hospital: 'hosp अस्पताल',
  industrial: 'ind indl indus',
  junction: 'jn jct',
  lane: 'ln',
  marg: 'मार्ग',
  market: 'mkt मार्केट',
  mohalla: 'moh मोहल्ला',
  nagar: 'ngr नगर',
  phase: 'ph फेज फेस',
  pocket: 'pkt',
  railway: 'rly',
  road: 'rd रोड',
  school: 'sch स्कूल',
  sector: 'sec sect sctr सेक्टर सैक्टर',
  society: 'soc socy',
  square: 'sq',
  station: 'stn',
  strasse: 'str',
  street: 'st gali galli गली',
  temple: 'mandir मंदिर',
  university: 'univ',
  village: 'vill vil vpo गांव ग्राम',
  ward: 'वार्ड',
  '1st': 'first',
  '2nd': 'second',
  '3rd': 'third',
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
    garden gate government ground highway hospital hotel industrial lane main marg
    market nagar new north office old park path phase public road rue school
    sector society south square station strasse street tower vihar west`),
);

/** A name that ends in one of these is a neighbourhood's. */
export const LOCALITY_ENDINGS = new Set(
  listed('area colony enclave nagar vihar'),
);

/** These say nothing about where a place is. */
export const FILLER_WORDS = new Set(
  listed(`and at de district in india mohalla no number of part po sh shree shri sri
    teh tehsil the to village के की`),
);

/** Areas that are known by a number, as in Sector 35 or Phase II. */
export const NUMBERED_AREAS = listed(
  'sector phase block pocket ward stage zone scheme',
);

export const NUMBERED_STREETS = listed('street lane road');

/** Every locality has a Block A and a Street 2 of its own, where a town has one Sector 35. */
export const IN_EVERY_LOCALITY = /^(block|pocket|street|lane|road):/;

/** Such as `sector:35c`, with its area and its letter. */
export const LETTERED_PART = /\b([a-z]+:\d+)([a-z])\b/;

/** Some towns name an area by a letter and a number: F-6, or its part F-6/2. */
export const CODED_AREA = /^([a-z]\d\d?)(\/\d)?$/;

export const DOOR_WORDS = listed(
  `house hno flat plot shop door dno sco scf booth kothi quarter qtr showroom
    villa bungalow unit site suite room khasra मकान प्लॉट दुकान`,
);

/** English puts these before a landmark, and Hindi after it. */
export const NEAR_BEFORE = new Set(
  listed(`near nr nearby opposite opp behind beside besides adjoining adjacent
    adj next above below facing backside निकट`),
);
export const NEAR_AFTER = new Set(
  listed('paas samne saamne peeche piche पास सामने पीछे नजदीक'),
);

export const ROMAN_NUMERALS = listed('i ii iii iv v vi vii viii ix x xi xii');
