import { defineMessages, de, en, es, fr } from '../catalogue';

export const syncMessages = defineMessages({
  en: {
    status: { synced: 'Synced', syncing: 'Syncing', offline: 'Offline – changes saved' },
    named: (name: string, more: number) => (more ? `“${name}” and ${en(more, '# more')}` : `“${name}”`),
    refused: (what: string) => `Not saved: the server refused your changes to ${what}.`,
    deleted: (what: string) => `Deleted on another device while you were editing: ${what}.`,
    restore: 'Restore',
    keepCopy: 'Keep a copy',
    dismiss: 'Dismiss',
    restored: (what: string) => `Restored ${what}`,
  },
  fr: {
    status: { synced: 'Synchronisé', syncing: 'Synchronisation', offline: 'Hors ligne – tout est enregistré' },
    named: (name, more) => (more ? `« ${name} » et ${fr(more, '# autre', '# autres')}` : `« ${name} »`),
    refused: (what) => `Non enregistré : le serveur a refusé vos modifications de ${what}.`,
    deleted: (what) => `Supprimé sur un autre appareil pendant vos modifications : ${what}.`,
    restore: 'Restaurer',
    keepCopy: 'Garder une copie',
    dismiss: 'Ignorer',
    restored: (what) => `Restauré : ${what}`,
  },
  de: {
    status: { synced: 'Synchronisiert', syncing: 'Wird synchronisiert', offline: 'Offline – alles gespeichert' },
    named: (name, more) => (more ? `„${name}“ (+${de(more, '#')})` : `„${name}“`),
    refused: (what) => `Nicht gespeichert: Der Server hat Ihre Änderungen an ${what} abgelehnt.`,
    deleted: (what) => `Während Ihrer Bearbeitung auf einem anderen Gerät gelöscht: ${what}.`,
    restore: 'Wiederherstellen',
    keepCopy: 'Kopie behalten',
    dismiss: 'Ausblenden',
    restored: (what) => `${what} wiederhergestellt`,
  },
  es: {
    status: { synced: 'Sincronizado', syncing: 'Sincronizando', offline: 'Sin conexión – todo guardado' },
    named: (name, more) => (more ? `«${name}» y ${es(more, '# más')}` : `«${name}»`),
    refused: (what) => `No se ha guardado: el servidor rechazó tus cambios en ${what}.`,
    deleted: (what) => `Eliminado en otro dispositivo mientras editabas: ${what}.`,
    restore: 'Restaurar',
    keepCopy: 'Conservar una copia',
    dismiss: 'Descartar',
    restored: (what) => `Restaurado: ${what}`,
  },
});
