import { Dice, nth } from './dice.ts';

const words = (text: string) => text.trim().split(/\s+/);

const FIRST_NAMES = words(`
  Dario Malik Theo Jalen Corbin Andre Emeka Tobias Rashad Nico Quentin Desmond Luka Marcel Kellan
  Isaiah Bram Tyrell Mateo Cedric Jonah Darnell Silas Kofi Reggie Anton Zeke Lamont Felix Omari
  Griffin Tavon Ruben Dashiell Keon Wyatt Idris Colby Javon Emilio Booker Soren Terrence Micah
  Dante Holden Amari Joaquín Lyle Kendrick Otis Rafael De’Andre Callum Jamir Vaughn Elias Trevon
  Gideon Marquis Boone Hakeem Rowan Cortez Ansel Deshawn Iker Levi Jabari Stellan Roman Kareem
  Tate Alonzo Ezra Davion Pierce Moses Nolan Tariq Wendell Jericho Xavier Cyrus Lorenzo Bennett
`);

const SURNAMES = words(`
  Pell Okonde Varga Whitlow Brandvold Castellan Drummel Eastlake Fontenay Galloran Hollis Ibekwe
  Jessup Kirkbride Larkspur Maddern Northcutt Oyelaran Prewitt Quill Ravenel Stroudley Thackery
  Underhill Vantrease Wexler Yarbro Zelenko Ashgrove Bellweather Crowell Dunmore Ellery Fairbank
  Greaves Harkless-Bey Ingersoll Jubril Kessane Lockridge Merriden Nwakali Orsini Pettibone
  Quarles Rusk Sandoval Tillery Ulmer Voss Winslade Yancey Zabala Abernathy Bascombe Calloway
  Delacroix Everhart Faraday Gantry Hathorne Iturbe Jarreau Kovalic Lindqvist Montclair Nakoa
  Oakhurst Paxley Redfern Saavedra Tolliver Urquhart Villareal Wadlow Adeyemo Birchall Corliss
  Dray Escalante Fenwick Goodloe Halvorsen Ironside Jaramillo Kimbrough Ledbetter Marchetti
  Nettles Obuya Penhallow Rainsford Stallworthy Tuiasoa Upchurch Verlaine Whitacre Amadi
  Blackmere Cazares Dovell Ekwueme Farrow Gatewood Huxtable Isley Jovanek Kettering Loudermilk
  Mabry Novarro Overbeck Pruden Rooke Sablan Trask Valcourt Weatherly Arceneaux Bramlett Colfax
  Dabney Eldridge Fuamatu Grissom Hargrave Imbert Jernberg Kincannon Lattimer Mbeki Nygaard
  Ocampo Pickford Renshaw Satterlee Thibault Vickery Woolridge Alcázar Boudreau Cresswell
  Dunleith Etheridge Fallowfield Garrity Holcombe Ivers Joubert Kasongo Lowrance Moncrieff
  Nesbitt Olander Peñaloza Rutledge Sorrell Tarleton Vandermeer Wilder-Cole Ansah Brightwell
  Cordray Dressler Embry Foxworth Gadsby Hemphill Ikeda Jory Kilgallen Lisle Mercado Noakes
  Osei Pomeroy Rigsby Stavros Truett Vasko Wrenn Applewhite Burkhalter Chisolm Dacosta Ferrante
`);

/**
 * Gives invented names, different for each of several thousand numbers in a row. Numbers that
 * differ in their place within a squad never share a surname.
 */
export function namer(seed: string, squadSize: number): (number: number) => string {
  const surnames = new Dice(seed, 'names').shuffled(SURNAMES).slice(SURNAMES.length % squadSize);
  return (number) => {
    const surname = nth(surnames, number);
    const namesake = Math.floor(number / surnames.length);
    const first = nth(FIRST_NAMES, namesake + new Dice(seed, surname).below(FIRST_NAMES.length));
    return `${first} ${surname}`;
  };
}
