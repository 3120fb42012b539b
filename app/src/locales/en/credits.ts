export const credits = {
  amount_one: '{{count}} credit',
  amount_other: '{{count}} credits',
  priced: '{{credits}}, about {{price}}',
  openBilling: '{{credits}}. Open Billing',
  buy: 'Buy credits',
  cost: {
    uses: 'Uses {{credits}} · {{left}} left',
    short: 'Needs {{credits}} · you have {{balance}}',
    atMost: 'Uses at most {{credits}} · you have {{balance}}',
    covered: 'Already covered this term',
    perClient: 'Each client new to this term uses {{credits}}',
    draft: 'No credits until you activate the term',
    closed: 'No credits: the term has closed',
    free: 'Uses no credits',
    returns: 'Gives back {{credits}}',
    swaps_one: 'Uses {{credits}}, and {{count}} comes back',
    swaps_other: 'Uses {{credits}}, and {{count}} come back',
  },
  refund: {
    charged: 'The bookings that come back use {{credits}}.',
    refunded_one: '{{count}} credit comes back (about {{price}}), so you will have {{balance}}.',
    refunded_other: '{{count}} credits come back (about {{price}}), so you will have {{balance}}.',
    stillBooked_one: 'No credit comes back for a client who has another booking this term.',
    stillBooked_other:
      'No credits come back for {{count}} clients who have other bookings this term.',
    tooLate_one:
      'No credit comes back for a client charged over 7 days ago, but booking them again this term is free.',
    tooLate_other:
      'No credits come back for {{count}} clients charged over 7 days ago, but booking them again this term is free.',
    tooLateDeleted: 'A credit charged for them over 7 days ago does not come back.',
    none: 'Your credit balance stays the same.',
    unknown:
      'A credit comes back for any client who leaves the term within 7 days of being charged.',
  },
  activate: {
    title: 'Activate {{term}}',
    confirm: 'Activate',
    done: '{{term}} is active',
    cost: 'Cost',
    balance: 'Balance',
    after: 'Afterwards',
    short: 'Short by',
    who: 'Who is charged',
    showAll: 'Show all {{count}}',
    explain:
      'One credit covers a client for the whole term. Remove them within 7 days and it comes back.',
    alreadyOver:
      'This term’s last day has passed, so it will close at once and its credits cannot be refunded.',
    nobody: 'Nobody is booked yet, so this is free. Each client you add later uses 1 credit.',
  },
  nudge: {
    title: '{{term}} is still a draft',
    soon: 'It starts on {{day}}. Until you activate it, its classes are not on your public schedule.',
    started:
      'It has started, but its classes are not on your public schedule and its registers cannot be marked.',
  },
  warning: {
    title_one: '{{terms}} needs {{credits}}',
    title_other: '{{terms}} need {{credits}}',
    message_one: 'You have {{balance}}, too few to activate it for {{date}}.',
    message_other:
      'You have {{balance}}, too few to activate them all. The first is due on {{date}}.',
  },
  low: {
    title_zero: 'No credits left',
    title_one: 'Only {{count}} credit left',
    title_other: 'Only {{count}} credits left',
    message: 'Anyone new to the term needs one before you can book them or save their mark.',
  },
  notice: { channel: 'Credits running out' },
  oneTerm:
    'Each term costs a credit per client, so two half-term blocks cost twice as much as one term with a week off.',
  shortfall: {
    needed: 'Needed',
    balance: 'You have',
    short: 'Short by',
    interrupted: 'Nothing has changed yet. Once you have the credits, this finishes by itself.',
    ahead: 'Credits are used only when you activate {{terms}}.',
    buy: 'Buy {{credits}} for {{price}}',
    smallest: 'The smallest that covers it',
    spare: '{{count}} to spare',
  },
  store: {
    each: '{{price}} each',
    buyPack: 'Buy {{credits}}',
    local: 'Purchases here are local and free.',
    added: 'Purchase added. You have {{credits}}.',
    addedForWaiting: 'Purchase added, and used for what was waiting.',
    pendingTitle: 'Waiting for the store',
    pending:
      'Your purchase still needs an approval or a payment. The credits arrive by themselves once it has that.',
    owedTitle_one: '{{count}} credit comes out of your next purchase',
    owedTitle_other: '{{count}} credits come out of your next purchase',
    owed: 'The store refunded a purchase after its credits were spent. Everyone booked stays booked.',
    nothingToRestore: 'Every purchase is already in your ledger.',
    closed: {
      offlineTitle: 'You are offline',
      offline: 'Buying credits needs a connection.',
      offTitle: 'Buying is switched off',
      off: 'This server takes no purchases from this app. Ask whoever runs it to add credits.',
      waitingTitle: 'Your purchase is safe',
      waiting:
        'It is saved on this phone and will be added as soon as the server answers. There is no need to buy again.',
    },
    failed: {
      purchaseTitle: 'The purchase did not go through',
      purchase: 'The store reported a problem, so no credits were added. Try again in a moment.',
      restoreTitle: 'The store did not answer',
      restore: 'Nothing is lost. Try again in a moment.',
    },
    refusedTitle: 'A purchase was not added',
    refused: '{{reason}} The receipt stays on this phone, and Restore purchases sends it again.',
    discard: 'Discard receipt',
    discardTitle: 'Discard this receipt?',
    discardMessage: 'This phone will forget it. Keep it if you paid and are still owed credits.',
  },
} as const;
