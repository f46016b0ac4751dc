import type {ReactElement} from 'react';

// The app and its i18n are not loaded when a notice shows, so each has all three languages.
const NOTICES = {
  insecureContext: {
    en: {
      title: 'A secure connection is needed',
      advice:
        'Open the address that starts with https://. If you do not have it, ask the administrator.',
    },
    cs: {
      title: 'Je potřeba zabezpečené připojení',
      advice:
        'Otevřete adresu, která začíná na https://. Pokud ji nemáte, požádejte o ni správce.',
    },
    de: {
      title: 'Eine sichere Verbindung ist nötig',
      advice:
        'Öffnen Sie die Adresse, die mit https:// beginnt. Falls Sie sie nicht haben, fragen Sie die Wettkampfleitung.',
    },
  },
  startFailed: {
    en: {
      title: 'The app could not start',
      advice:
        'Check your connection and reload the page. If that does not help, update your browser and allow this site to store data.',
    },
    cs: {
      title: 'Aplikaci se nepodařilo spustit',
      advice:
        'Zkontrolujte připojení a načtěte stránku znovu. Pokud to nepomůže, aktualizujte prohlížeč a povolte tomuto webu ukládat data.',
    },
    de: {
      title: 'Die App konnte nicht starten',
      advice:
        'Prüfen Sie die Verbindung und laden Sie die Seite neu. Hilft das nicht, aktualisieren Sie den Browser und erlauben Sie dieser Website, Daten zu speichern.',
    },
  },
};

export function StartupNotice({
  reason,
}: {
  reason: keyof typeof NOTICES;
}): ReactElement {
  return (
    <main className="notice">
      <h1>Chalkmark</h1>
      {Object.entries(NOTICES[reason]).map(([language, {title, advice}]) => (
        <section key={language} lang={language}>
          <h2>{title}</h2>
          <p>{advice}</p>
        </section>
      ))}
    </main>
  );
}
