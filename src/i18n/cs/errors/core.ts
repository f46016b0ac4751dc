import type {coreErrors as source} from '../../en/errors/core';
import type {Translation} from '../../types';

export const coreErrors: Translation<typeof source> = {
  OFFLINE: 'Není spojení se serverem. Zkontrolujte Wi-Fi a zkuste to znovu.',
  STORAGE_FAILED:
    'Úložiště tohoto zařízení je plné nebo nedostupné. Uvolněte místo a zkuste to znovu.',
  PASS_OPEN_IN_OTHER_TAB:
    'Tento přístup je už otevřený v jiné kartě. Použijte ji, nebo ji zavřete a zkuste to znovu.',
  INVALID_INPUT:
    'Hodnota „%{field}“ není platná. Zkontrolujte ji a zkuste to znovu.',
  FORBIDDEN: 'K tomu nemáte oprávnění. Obraťte se na správce.',
  NOT_FOUND: 'Tato položka už neexistuje. Mohla být smazána nebo přesunuta.',
  COMPETITION_READ_ONLY: 'Závod je ukončen. Pro změny ho znovu otevřete.',
  COMPETITION_NOT_STARTED: 'Závod je zatím jen koncept. Nejprve ho zahajte.',
  CATEGORY_FINAL:
    'Výsledky této kategorie jsou konečné. Správce ji musí nejprve znovu otevřít.',
  REASON_REQUIRED: 'Známky už jsou zadány, proto je ke změně nutný důvod.',
  NAME_TAKEN: 'Tento název se už používá. Zvolte jiný.',
  LIMIT_REACHED: 'Tím by byl překročen limit %{limit}.',
  BODY_TOO_LARGE: 'Data jsou na odeslání příliš velká.',
  TOO_MANY_REQUESTS:
    'Příliš mnoho pokusů. Počkejte několik minut a zkuste to znovu.',
  INTERNAL_ERROR: 'Něco se pokazilo. Zkuste to za chvíli znovu.',
  SERVICE_UNAVAILABLE: 'Server teď není dostupný. Zkuste to za chvíli znovu.',
  INVALID_CREDENTIALS:
    'Přihlašovací údaje nejsou správné. Zkontrolujte je a zkuste to znovu.',
  SESSION_ENDED: 'Vaše přihlášení skončilo. Přihlaste se znovu.',
  LICENCE_EXPIRED: 'Platnost licence vypršela',
  CLUB_SUSPENDED: 'Účet oddílu je pozastaven',
  PASS_REVOKED: 'Toto heslo bylo zrušeno – obraťte se na správce.',
  PASS_NOT_VALID_TODAY: 'Heslo dnes neplatí',
  COMPETITION_NOT_LIVE: 'Závod ještě nebyl zahájen',
  COMPETITION_CLOSED: 'Závod je ukončen',
  PASS_IN_USE: 'Toto heslo se používá na jiném zařízení.',
  ALREADY_SUBMITTED: 'Již odesláno – obraťte se na správce.',
  MARK_ID_REUSED:
    'Server má jinou verzi této známky. Zkontrolujte ji a odešlete znovu.',
  REVISION_OUTDATED:
    'Tato sestava byla mezitím změněna. Zkontrolujte ji a zkuste to znovu.',
  FIELD_NOT_IN_PANEL: 'Toto pole není součástí panelu této sestavy.',
  GYMNAST_WITHDRAWN: 'Tento závodník odstoupil.',
  ROUTINE_NOT_JUDGED:
    'Tato sestava má nulu nebo je označena jako nenastoupená.',
  FIELD_NOT_SENT: 'V tomto poli není odeslaná známka.',
  ROUTINE_HAS_NO_MARKS: 'Tato sestava nemá žádné známky k přesunu.',
  TARGET_HAS_MARKS: 'Cílová sestava už má známky. Místo přesunu je prohoďte.',
  ALREADY_DISPUTED: 'Proti této sestavě už byl podán protest.',
  NOT_DISPUTED: 'Tento protest už byl vyřízen.',
  NO_OPEN_UNLOCK_REQUEST: 'Tato žádost už byla vyřízena.',
};
