import type ko from "../ko/owner";
import type { Translation } from "../translation";

export default {
  status: {
    title: "Server status",
    help: "Messages, backups and disk space",
    see: "Details",
    messages: "Text messages",
    sending: {
      off: "None are sent. Show customers their card or their wait as a QR code.",
      ok: "Going out. {{sent}} sent today, of {{limit}} a day at most.",
      partial: "One way of sending is failing, so they go by another.",
      down: "Not going out since: {{since}}. Waiting: {{waiting}}.",
      limited: "All {{limit}} of today's messages are used.",
    },
    backup: "Daily backup",
    lastBackup: "Last backup: {{moment}}",
    noBackup: "None yet. The first is made shortly, then one each day at 04:00.",
    backupFile: "Backup file",
    backupFileHelp:
      "Save one to another device now and then, in case the server's computer fails. It holds customers' numbers.",
    disk: "Disk space",
    diskOk: "Plenty.",
    links: "Customers' QR codes",
    linksPublic: "They open anywhere.",
    linksOnWifi: "They open only on the shop's Wi-Fi.",
    linksOff: "There are none, since only this computer can reach the server.",
    clockDates: "The last record is from {{seen}}. The server's clock shows {{shown}}.",
    acceptClock: "That date is right",
    acceptClockTitle: "Is today {{shown}}?",
    acceptClockHelp:
      "Points expire by that date, and sign-ins unused for 90 days end. It cannot be undone. If the date is wrong, correct the clock on the server's computer.",
  },
  trouble: {
    messagesDown: "Texts are down",
    messageLimit: "Text limit",
    clock: "Wrong date",
    diskFull: "Disk full",
    diskLow: "Disk low",
    backup: "Backup failed",
  },
  advice: {
    messagesDown:
      "The provider is not taking messages. Check the internet connection and your credit with it. Meanwhile, call waiting guests aloud.",
    messageLimit: "Until tomorrow only waitlist calls go out. Earning works as usual.",
    clock:
      "The date on the server's computer has jumped, so nothing is being saved. It works again as soon as the clock is right.",
    diskFull:
      "Earns and waits are not being saved. Delete files that you don't need on the server's computer, and it works again at once.",
    diskLow:
      "Earning stops when it is full. Delete files that you don't need on the server's computer.",
    backup: "It is tried again every hour. Check the disk space on the server's computer.",
  },
  steps: {
    title: "Get ready to open",
    help: "Do only what you need. The list stays on the Store tab.",
    progress: "{{done}} of {{all}} done",
    done: "Done",
    open: "Open for business",
    hide: "Stop showing this list",
    recoveryKey: "Write down a recovery key",
    recoveryKeyHelp: "It signs you in if you change or lose your phone",
    device: "Pair a tablet",
    deviceHelp: "One QR code does it",
    staff: "Add staff",
    staffHelp: "A name is enough",
    hours: "Set your hours",
    hoursHelp: "The waitlist is open only during them",
    customers: "Bring your customers",
    customersHelp: "A list from Excel or another service",
    menu: "Add the menu",
    menuHelp: "Guests pick from it while they wait",
    poster: "Print the QR poster",
    posterHelp: "For the counter or the door",
  },
  recovery: {
    title: "Recovery key",
    help: "Sign in as the owner with no text message",
    about: "If you change or lose your phone, this key signs you in with no text message.",
    make: "Make a recovery key",
    madeAt: "Your present key was made: {{moment}}.",
    remake: "Make a new key",
    remakeHelp:
      "Your present key will stop working. Make a new one if you have lost it, or your phone.",
    keep: "It is shown only now. Write it down and keep it to yourself: whoever has it can sign in as you.",
    kept: "I have written it down",
    signIn: "Sign in with an owner's recovery key",
    signInHelp: "The 20 letters and digits that you wrote down for your store.",
  },
} satisfies Translation<typeof ko>;
