const SHOP_NAME =
  /(?:aliexpress|amazon|blinkit|depop|ebay|etsy|flipkart|lazada|mercari|myntra|pinterest|poshmark|shein|shopee|target|temu|tiktok|vinted|walmart|zalando)(?:\.[a-z]{2,3})*/
    .source;
const ON_SHOP = `(?:on|at|via|auf|bei|sur|en|su|di|na|op|на) ${SHOP_NAME}`;

/** The first capture group of each pattern is the whole title. */
export const TITLE_FIELDS = [/^product name: (.+)/i, /^[A-Z]{2}\d{4} 「(.+)」/];

/** Phrases that shops put around a title. They are removed from each line in this order. */
export const FIXED_PHRASES = [
  /^(?:limited[- ]time )?deal(?: of the day)?: /i,
  /^(?:source:|shared via|(?:product|discount|sale) price:) .*/i,
  /^check out .+['’]s (?:video|post|reel)\b.*/i,
  /^this post is shared via .*/i,
  /(?:^| )via @\w+$/i,
  new RegExp(`#${SHOP_NAME}\\b`, 'i'),
  /^【(?:淘宝|天猫|京东)】|^点击链接.*|がフリマアプリ.*/,
  // "Check out this item on Temu!", "I just found this on AliExpress:"
  new RegExp(
    `^(?:(?:check|look|take a look)(?: at| out| this| it| what I found| item| product)+|I (?:just )?(?:found|discovered) .*?|(?:schau|regarde|mira (?:est|lo )|guarda (?:quest|cosa)|смотри).*?) ${ON_SHOP}(?:,.*|(?: an)? ?[-:!.]?)`,
    'i',
  ),
  // ". Get it on Shopee now!"
  new RegExp(`[.!] [^.!\\d]{1,30} ${ON_SHOP}(?: \\S+)?!$`, 'i'),
  /^(?:check (?:this|it) out\b|look at this(?= ?[!:]|$))[!.:]*/i,
  /^(?:check out|take a look at|temukan|dê uma olhada em|confira)(?: this)? /i,
  new RegExp(` ${ON_SHOP}[!.:]?$`, 'i'),
];
