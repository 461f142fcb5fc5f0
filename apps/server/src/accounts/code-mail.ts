import type { Language } from '@overline/core/api/accounts';
import { CODE_MINUTES } from './codes.ts';

const WORDS = {
  en: {
    subject: 'is your Overline code',
    heading: 'Your sign-in code',
    use: `Enter it in Overline within ${CODE_MINUTES} minutes. It works once.`,
    ignore: 'If you did not ask for it, ignore this message. Nobody can sign in without the code.',
    footer: 'Overline is an information tool for adults 18 and over. It takes no bets.',
  },
  es: {
    subject: 'es tu código de Overline',
    heading: 'Tu código de acceso',
    use: `Escríbelo en Overline en los próximos ${CODE_MINUTES} minutos. Solo sirve una vez.`,
    ignore: 'Si no lo pediste, ignora este mensaje. Nadie puede iniciar sesión sin el código.',
    footer: 'Overline es una herramienta informativa para mayores de 18 años. No acepta apuestas.',
  },
} satisfies Record<Language, Record<string, string>>;

const DISPLAY = `font-family:Oswald,'Avenir Next Condensed','Roboto Condensed','Arial Narrow',sans-serif;font-weight:600`;

const bar = (height: number, color: string) =>
  `<td valign="bottom" style="padding-right:3px"><div style="width:6px;height:${height}px;border-radius:2px;background:${color}"></div></td>`;

/** Tables and inline styles are all that mail programs agree on. Nothing is fetched. */
function page(code: string, language: Language): string {
  const { heading, use, ignore, footer } = WORDS[language];
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${heading}</title></head>
<body style="margin:0;padding:24px 12px;background:#eee;color:#1d1d1d;font-family:-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
<tr><td style="padding:20px 24px;border-radius:12px 12px 0 0;background:#1d1d1d">
<table role="presentation" cellpadding="0" cellspacing="0"><tr>
${bar(10, '#aaa')}${bar(17, '#5cc761')}${bar(24, '#5cc761')}
<td valign="bottom" style="padding-left:8px;color:#fff;font-size:22px;line-height:22px;letter-spacing:2px;${DISPLAY}">OVERLINE</td>
</tr></table>
</td></tr>
<tr><td style="padding:28px 24px;border-radius:0 0 12px 12px;background:#fff">
<h1 style="margin:0;font-size:24px;${DISPLAY}">${heading}</h1>
<p style="margin:20px 0;padding:16px 0 16px 8px;border-radius:8px;background:#eee;text-align:center;font-size:40px;letter-spacing:8px;${DISPLAY}">
${code}
</p>
<p style="margin:0 0 12px;font-size:16px;line-height:24px">${use}</p>
<p style="margin:0;color:#555;font-size:14px;line-height:21px">${ignore}</p>
</td></tr>
<tr><td style="padding:16px 24px;color:#555;text-align:center;font-size:12px;line-height:18px">${footer}</td></tr>
</table>
</body>
</html>`;
}

/** The code is the only run of six digits, colours included, so that a phone offers the right one. */
export function codeMail(code: string, language: Language) {
  const { subject, heading, use, ignore, footer } = WORDS[language];
  return {
    subject: `${code} ${subject}`,
    text: [`${heading}:`, code, use, ignore, footer].join('\n\n'),
    html: page(code, language),
  };
}
