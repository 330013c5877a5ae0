import { normalizeText } from '../domain/search';
import { isRepeatableRole, type ColumnRole } from './columnRoles';
import type { ImportType } from './importTypes';

// The patterns match the result of `buildHeaderKey`. Of two columns that match one role, the earlier rule wins.
type HeaderRule = [role: ColumnRole, pattern: RegExp];

const ID_PATTERN = /^(client|customer|service|product)?(id|uuid)$/;
const ITEM_NAME_RULE: HeaderRule = [
  'name',
  /^(name|title|item(name)?|bezeichnung|nom|nombre|nome|nazwa|название|наименование|назва)$/,
];
const PRICE_PATTERN =
  /^(default|retail|standard|regular|service|unit)?(price|preis|prix|precio|prezzo|preco|cena|цена|ціна|стоимость)(in)?(.{3})?$/;

const COMMON_RULES: HeaderRule[] = [
  ['notes', /^(client|customer)?(notes?|memo|comments?|remarks?|description|details)$/],
  [
    'notes',
    /^(notiz(en)?|bemerkung(en)?|beschreibung|notas?|descripcion|uwagi|opis|заметки|примечани[ея]|комментарии|описание|нотатки)$/,
  ],
  ['ignored', ID_PATTERN],
  ['ignored', /^(no|nr|row|index|unnamed0|ownerid|productids|createdat|updatedat|syncstate)$/],
];

const CLIENT_RULES: HeaderRule[] = [
  ['name', /^((client|customer|patient|contact|display)(full)?name|fullname|nombrecompleto|imieinazwisko|фио|піб)$/],
  ['name', /^(names?|nom|nombre|nome|naam|имя|імя)$/],
  ['name', /^(clients?|customers?|patients?|cliente|kunde|kundin|klient|клиент|клієнт)$/],
  ['firstName', /^((client|customer)?(first|given|fore)name|first|vorname|prenom|voornaam|imie)$/],
  ['middleName', /^((middle|additional)name|weiterevornamen|отчество|побатькові)$/],
  [
    'lastName',
    /^((client|customer)?(last|family|sur)name|last|nachname|nomdefamille|apellidos?|cognome|sobrenome|achternaam|nazwisko|фамилия|прізвище)$/,
  ],
  [
    'phone',
    /^(client|customer|contact|primary|main|home|work|business|other)?(mobile|cell|(mobile|cell|tele)?phone|tel|fax|pager|whatsapp)(number|no)?\d?(value)?$/,
  ],
  [
    'phone',
    /^(contactnumber|handy(nummer)?|mobil|portable|movil|celular|cellulare|тел|мобильныи)$|telefoo?n|^telephone|телефон/,
  ],
  ['birthDate', /^(client|customer)?(birthday|birthdate|dateofbirth|dob|born)[dmy]*$/],
  [
    'birthDate',
    /^(geburts(tag|datum)|datedenaissance|anniversaire|fechadenacimiento|cumpleanos|datadinascita|datadenascimento|geboortedatum|dataurodzenia|(дата|день)(рождения|народження))$/,
  ],
  ['skinType', /^(skin(type)?|hauttyp|typedepeau|tipodepiel|типкожи|типшкіри)$/],
  ['allergies', /^(known|client)?(all?erg(y|ies?|ien|ias?|ens)|алл?ерг(ия|ии|ія|іі))(notes?)?$/],
  [
    'contraindications',
    /^(contr[ae]indications?|kontraindikationen|contraindicaciones|przeciwwskazania|противопоказания|протипоказання)$/,
  ],
  ['photoConsentAt', /^photoconsent(at)?$/],
  // Google and Outlook fill these in for every contact.
  [
    'ignored',
    /\d(label|type)$|^(labels|groupmembership|photo|fileas|initials|priority|private|sensitivity|email\d?(type|displayname))$/,
  ],
];

const PROCEDURE_RULES: HeaderRule[] = [
  [
    'name',
    /^((procedure|service|treatment)(s|name)?|behandlung|leistung|prestation|soin|servicio|tratamiento|trattamento|zabieg|usluga|процедура|услуга|послуга)$/,
  ],
  ITEM_NAME_RULE,
  [
    'durationMin',
    /^(default|service)?(duration|length|time|dauer|duree|duracion|durata|czas|длительность|время|тривалість)(in)?(min|mins|minutes|мин|h|hours)?$|^(min|mins|minutes|hours)$/,
  ],
  ['price', PRICE_PATTERN],
  ['price', /^(cost|fee|rate|amount)$/],
  ['products', /^(typical)?products(used)?$/],
  ['repeatIntervalDays', /^repeat(interval|every|after)?(days|weeks|months)?$/],
  ['aftercare', /^aftercare/],
];

const PRODUCT_RULES: HeaderRule[] = [
  ['name', /^((product|preparation)(s|name)?|produkt|artikel|produit|producto|prodotto|препарат|продукт|товар)$/],
  ITEM_NAME_RULE,
  [
    'manufacturer',
    /^(manufacturer|brand(name)?|maker|hersteller|marke|marque|marca|fabricante?|producent|производитель|бренд|виробник)$/,
  ],
  ['category', /^((product)?(category|type)|[ck]ategori[ae]|категория|категорія)$/],
  ['unit', /^(units?|(unitof)?measure|uom|einheit|unite|unidad|unita|jednostka|единица|едизм|одиниця)$/],
  [
    'price',
    /^((unit)?cost(.{3})?|(cost|price)perunit|(cost|supply|purchase|wholesale)price|einkaufspreis|себестоимость)$/,
  ],
  ['price', PRICE_PATTERN],
  ['ingredients', /^((active)?ingredient(s|es|i)?|actives|inci|wirkstoffe|inhaltsstoffe|sklad|состав|склад)$/],
];

const HEADER_RULES: Record<ImportType, HeaderRule[]> = {
  client: [...CLIENT_RULES, ...COMMON_RULES],
  procedure: [...PROCEDURE_RULES, ...COMMON_RULES],
  product: [...PRODUCT_RULES, ...COMMON_RULES],
};

/** "Date of Birth (optional)" becomes "dateofbirth". */
function buildHeaderKey(header: string): string {
  return normalizeText(header).replace(/\([^()]*\)|\[[^[\]]*\]|[^\p{L}\d]/gu, '');
}

export function isIdHeader(header: string): boolean {
  return ID_PATTERN.test(buildHeaderKey(header));
}

export function matchHeaders(headers: string[], recordType: ImportType): ColumnRole[] {
  const keys = headers.map(buildHeaderKey);
  // A first column that has no name, or only a sign such as "#", numbers the rows.
  const roles = keys.map((key, index): ColumnRole => (key === '' && index === 0 ? 'ignored' : 'extra'));
  for (const [role, pattern] of HEADER_RULES[recordType]) {
    keys.forEach((key, index) => {
      if (roles[index] !== 'extra' || !pattern.test(key)) return;
      if (isRepeatableRole(role) || !roles.includes(role)) roles[index] = role;
    });
  }
  return roles;
}
