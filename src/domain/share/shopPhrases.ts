/** Shops whose shared links can be on a host that does not contain their name. */
const KNOWN_SHOP_NAMES =
  'aliexpress amazon blinkit depop ebay etsy flipkart lazada mercari myntra pinterest poshmark shein shopee target temu tiktok vinted walmart zalando'.split(
    ' ',
  );
const GENERIC_HOST_LABEL = /^(?:.{0,2}|app|com|item|link|net|org|shop|store|www\d?)$/;

/** The first capture group of each pattern is the whole title. */
export const TITLE_FIELDS = [/^product name: (.+)/i, /^[A-Z]{2}\d{4} 「(.+)」/];

/** A host name omits spaces, so `bestbuy.com` also matches "Best Buy". */
function buildShopNamePattern(hostname: string): string {
  const hostNames = hostname
    .replace(/[^a-z\d.]/g, '')
    .split('.')
    .slice(0, -1)
    .filter(label => !GENERIC_HOST_LABEL.test(label))
    .map(label => [...label].join('[ -]?'));
  return `(?:the )?(?:${[...KNOWN_SHOP_NAMES, ...hostNames].join('|')})\\b`;
}

/** Returns the phrases that shops put around a title, in the order in which to remove them. */
export function buildBoilerplatePatterns(hostname: string): RegExp[] {
  const shopName = buildShopNamePattern(hostname);
  const onShop = `(?:on|at|via|auf|bei|sur|en|su|di|na|op|на) ${shopName}(?:\\.[a-z]{2,3})*`;
  return [
    /^(?:limited[- ]time )?deal(?: of the day)?: /i,
    /^(?:source:|shared via|(?:product|discount|sale) price:) .*/i,
    /^(?:hey|hi)[!,] (?=check|look|take a look|I )/i,
    /^check out .+['’]s (?:video|post|reel)\b.*/i,
    /^this post is shared via .*/i,
    /(?:^| )via @\w+$/i,
    new RegExp(`#${shopName}`, 'i'),
    /^【(?:淘宝|天猫|京东)】|^点击链接.*|がフリマアプリ.*/,
    // "Check out this item on Temu!", "I just found this on AliExpress:"
    new RegExp(
      `^(?:(?:check|look|take a look)(?: at| out| this| it| what| I found| item| product)+|I (?:just )?(?:found|discovered) .*?|(?:schau|regarde|mira (?:est|lo )|guarda (?:quest|cosa)|смотри).*?) ${onShop}(?:,.*|(?: an)? ?[-:!.]?)`,
      'i',
    ),
    // ". Get it on Shopee now!"
    new RegExp(`[.!] [^.!\\d]{1,30} ${onShop}(?: \\S+)?!$`, 'i'),
    /^(?:check (?:this|it) out\b|(?:look at|(?:I )?thought you(?:['’]d| might| would) like) this(?= ?[!:]|$))[!.:]*/i,
    /^(?:check out|take a look at|temukan|dê uma olhada em|confira)(?: this)? /i,
    // " on Flipkart", ". Nike.com"
    new RegExp(`(?: ${onShop}[!.:]?|\\. ${shopName}(?:\\.[a-z]{2,3})+)$`, 'i'),
  ];
}
