import { inferColumns, type ColumnMapping, type ColumnRule } from '@/domain/imports/columns';

export const CLIENT_FIELDS = [
  'name',
  'lastName',
  'secondLastName',
  'email',
  'phone',
  'tags',
  'plan',
  'creditsLeft',
  'expiry',
  'note',
] as const;
export type ClientField = (typeof CLIENT_FIELDS)[number];

const PHONE = /phone|mobile|\bcell|telefono|movil|celular|whatsapp|^(tel|telf|tlf|tfno)\b/;
const REMAINING = /\b(left|remaining|restantes?|pendientes|disponibles|quedan)\b/;

const CLIENT_RULES: ColumnRule<ClientField | 'firstName' | 'person' | 'landline'>[] = [
  [
    null,
    /emergenc|parent|guardian|tutor|user ?name|usuario|birth|nacimiento|opt in|consent|\bcard\b|tarjeta/,
  ],
  [null, /mailing|allowed|verified|\bauto|\b(amount|importe|days|dias)\b/],
  ['email', /mail|correo/],
  [null, PHONE, /\b(type|tipo)\b/],
  ['landline', PHONE, /\b(home|work|fijo)\b/],
  ['phone', PHONE],
  ['note', /\bnot[ea]s?\b|comment|comentario|observacion|remarks/],
  [
    'expiry',
    /expir|caduc|venc|\b(until|hasta|ends?|fin)\b|renew|renovacion|validez|valid (to|thr)/,
  ],
  ['creditsLeft', /credit|sess?ion|class?e|visit/, REMAINING],
  ['creditsLeft', /^(number of|numero de) credit\w+$/],
  [
    null,
    /\b(id|no|nr|number|numero|status|estado|since|desde|start|inicio|alta|date|fecha|price|precio|used|usad\w+|attended|total|balance due)\b/,
  ],
  ['creditsLeft', /credit|^(sessions|sesiones|classes|clases)$/],
  ['creditsLeft', REMAINING],
  [
    'plan',
    /\bplan\b|membership|subscription|\bpack|\bpass\b|membresia|suscripcion|tarifa|tipo de cuota|\ba?bono\b/,
  ],
  ['tags', /\b(tags?|labels?|etiquetas?|groups?|grupos?)\b/],
  [
    'name',
    /(nombre|name) (y|and) (apellido|surname)|apellidos? (y )?nombre|full ?name|nombre completo/,
  ],
  ['secondLastName', /apellido|surname/, /2|segundo|second|materno/],
  ['lastName', /last ?name|surname|family name|apellido/],
  ['firstName', /first ?name|given name|forename|^first$/],
  ['lastName', /^last$/],
  [
    'name',
    /^((client|customer|member|student|contact) )?name$|^nombres?( (del? )?(cliente|socio|alumno))?$/,
  ],
  ['person', /^(cliente?|customer|member|student|socio|alumno|miembro)( a)?$/],
];

export function inferClientColumns(header: string[]): ColumnMapping<ClientField> {
  const { firstName, person, landline, ...columns } = inferColumns(header, CLIENT_RULES);
  if (landline !== undefined) columns.phone ??= landline;
  // A column titled "Member" often holds a number, so any titled "Name" takes precedence.
  const preferredName = columns.lastName === undefined ? columns.name : firstName;
  const name = preferredName ?? columns.name ?? firstName ?? person;
  return name === undefined ? columns : { ...columns, name };
}
