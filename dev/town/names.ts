export type Name = [english: string, hindi?: string];

export const nameTags = ([name, hindi]: Name) => ({ name, 'name:hi': hindi });

const names = (list: string): Name[] =>
  list.split(/,\s*/).map(entry => {
    const [english = '', hindi] = entry.trim().split('=');
    return [english, hindi];
  });

export const TOWN: Name = ['Nandigarh', 'नंदीगढ़'];
export const RIVER: Name = ['Sonali River', 'सोनाली नदी'];

/** From the centre outwards. */
export const LOCALITIES = names(`
  Sadar Bazaar=सदर बाज़ार, Purani Basti=पुरानी बस्ती, Sarafa=सराफा, Lohar Mohalla, Kila Ward,
  Civil Lines=सिविल लाइंस, Gandhi Nagar=गांधी नगर, Shastri Nagar=शास्त्री नगर, Ramganj=रामगंज,
  Nehru Colony=नेहरू कॉलोनी, Model Town, Patel Nagar=पटेल नगर, Ashok Vihar=अशोक विहार,
  Indira Colony, Shivaji Nagar=शिवाजी नगर, Krishna Puram, Adarsh Nagar=आदर्श नगर, Teachers Colony,
  Tilak Nagar=तिलक नगर, Gulmohar Enclave, Azad Nagar, Basant Vihar=बसंत विहार, Kailash Puri,
  Shanti Kunj=शांति कुंज, Rajendra Nagar, Saket=साकेत, Govindpura=गोविंदपुरा, Ambedkar Nagar,
  Panchvati=पंचवटी, Vijay Nagar=विजय नगर, Bank Colony, Anand Vihar, Lakshmi Puram, Sindhi Colony,
  Triveni Enclave, Moti Bagh=मोती बाग`);

export const MAIN_ROADS = names(`
  Canal Road, Mandi Road=मंडी रोड, College Road, Tagore Marg=टैगोर मार्ग,
  Mahatma Gandhi Road=महात्मा गांधी रोड, Subhash Marg=सुभाष मार्ग, Hospital Road, Jail Road,
  Eastern Bypass, Mill Road, Vivekanand Marg, Kabir Marg=कबीर मार्ग, Station Road=स्टेशन रोड,
  Rajpath=राजपथ, Ghat Road=घाट रोड, Rani Durgavati Marg, Stadium Road, Forest Road`);

export const STREETS = names(`
  Neem=नीम, Peepal=पीपल, Champa=चंपा, Chameli, Amaltas, Kadamb=कदंब, Palash, Mahua, Tulsi=तुलसी, Kamal,
  Ganga=गंगा, Yamuna, Narmada=नर्मदा, Kaveri, Godavari, Tapti, Chambal, Betwa, Himalaya, Vindhya,
  Satpura, Aravali, Nilgiri, Kalidas=कालिदास, Premchand, Mirabai, Surdas, Ghalib, Raman, Bhabha,
  Aryabhatt, Chanakya, Sarojini, Malviya, Gokhale, Naidu, Tansen=तानसेन, Birbal, Nirala, Dinkar`);

export const VILLAGES = names(
  'Bamhori=बम्होरी, Khejra, Pipariya Kalan=पिपरिया कलां, Semra',
);

export const PATRONS = `Agarwal Ambika Annapurna Apsara Arihant Balaji Bansal
  Bharat Chandan Chauhan Deepak Dubey Ekta Gagan Gokul Goyal Gupta Hariom Jain Janta Jeevan
  Jyoti Kalyan Kapoor Kesar Kiran Madhur Mahavir Mangal Mehta Milan Navjeevan Navrang Nutan
  Paras Prabhat Pragati Prakash Rathore Roshan Sagar Sahu Sangam Sanjivani Saxena Shubham
  Suraj Swastik Tiwari Uday Utsav Vandana Vardhman Vikas Vishal Yadav`.split(
  /\s+/,
);

export const SHRINES = names(`
  Hanuman Mandir=हनुमान मंदिर, Shiv Mandir=शिव मंदिर, Durga Mandir=दुर्गा मंदिर, Ram Mandir,
  Gurudwara Singh Sabha=गुरुद्वारा सिंह सभा, Jama Masjid=जामा मस्जिद, Noorani Masjid, Jain Mandir,
  St Thomas Church, Sai Mandir, Ganesh Mandir=गणेश मंदिर, Kali Bari`);

export const TRADES: [suffix: string, tags: Record<string, string>][] = [
  ['Public School', { amenity: 'school' }],
  ['Hospital', { amenity: 'hospital' }],
  ['Medical Store', { amenity: 'pharmacy' }],
  ['Sweets', { shop: 'confectionery' }],
  ['Sahakari Bank', { amenity: 'bank' }],
  ['Petrol Pump', { amenity: 'fuel' }],
  ['Talkies', { amenity: 'cinema' }],
  ['Kirana Store', { shop: 'convenience' }],
  ['Plaza', { shop: 'mall' }],
  ['Dhaba', { amenity: 'restaurant' }],
];
