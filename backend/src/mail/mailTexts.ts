import type {Language} from '@chalkmark/terms';

interface MailTexts {
  invitationSubject: string;
  resetSubject: string;
  resetRequested: string;
  accountExists: string;
  enterCode: string;
  ignoreIfUnexpected: string;
  formatInvitation(clubName: string): string;
  formatValidDays(dayCount: number): string;
  formatValidMinutes(minuteCount: number): string;
}

/** The Czech durations are worded for counts of five or more. */
export const MAIL_TEXTS: Record<Language, MailTexts> = {
  en: {
    invitationSubject: 'Your invitation to Chalkmark',
    resetSubject: 'Your code for a new Chalkmark password',
    resetRequested: 'A new password was requested for your Chalkmark account.',
    accountExists:
      'This address already has an account with another club. Ask for an invitation to a different address, or delete that account in Settings and ask to be invited again.',
    enterCode:
      'Open Chalkmark, choose “Administrator”, then “I have a code”. Enter this e-mail address and the code below to get your password.',
    ignoreIfUnexpected:
      'If you did not expect this e-mail, you can ignore it. Nothing has changed.',
    formatInvitation: clubName =>
      `You are invited to run competitions in Chalkmark for ${clubName}.`,
    formatValidDays: dayCount =>
      `The code works once and is valid for ${dayCount} days.`,
    formatValidMinutes: minuteCount =>
      `The code works once and is valid for ${minuteCount} minutes.`,
  },
  cs: {
    invitationSubject: 'Pozvánka do aplikace Chalkmark',
    resetSubject: 'Kód pro nové heslo do aplikace Chalkmark',
    resetRequested:
      'K vašemu účtu v aplikaci Chalkmark bylo vyžádáno nové heslo.',
    accountExists:
      'Tato adresa už má účet u jiného oddílu. Požádejte o pozvánku na jinou adresu, nebo účet v Nastavení smažte a požádejte o novou pozvánku.',
    enterCode:
      'Otevřete Chalkmark, zvolte „Správce“ a poté „Mám kód“. Zadejte tuto e-mailovou adresu a kód níže a získáte své heslo.',
    ignoreIfUnexpected:
      'Pokud jste tento e-mail nečekali, můžete jej ignorovat. Nic se nezměnilo.',
    formatInvitation: clubName =>
      `Oddíl ${clubName} vás zve ke správě svých závodů v aplikaci Chalkmark.`,
    formatValidDays: dayCount =>
      `Kód lze použít jednou a platí ${dayCount} dní.`,
    formatValidMinutes: minuteCount =>
      `Kód lze použít jednou a platí ${minuteCount} minut.`,
  },
  de: {
    invitationSubject: 'Ihre Einladung zu Chalkmark',
    resetSubject: 'Ihr Code für ein neues Chalkmark-Passwort',
    resetRequested:
      'Für Ihr Chalkmark-Konto wurde ein neues Passwort angefordert.',
    accountExists:
      'Zu dieser Adresse gibt es schon ein Konto bei einem anderen Verein. Bitten Sie um eine Einladung an eine andere Adresse, oder löschen Sie das Konto in den Einstellungen und lassen Sie sich erneut einladen.',
    enterCode:
      'Öffnen Sie Chalkmark und wählen Sie „Leitung“, dann „Ich habe einen Code“. Mit dieser E-Mail-Adresse und dem folgenden Code erhalten Sie Ihr Passwort.',
    ignoreIfUnexpected:
      'Wenn Sie diese E-Mail nicht erwartet haben, können Sie sie ignorieren. Es wurde nichts geändert.',
    formatInvitation: clubName =>
      `${clubName} lädt Sie ein, Wettkämpfe in Chalkmark zu leiten.`,
    formatValidDays: dayCount =>
      `Der Code funktioniert einmal und gilt ${dayCount} Tage.`,
    formatValidMinutes: minuteCount =>
      `Der Code funktioniert einmal und gilt ${minuteCount} Minuten.`,
  },
};
