import type { PageDocument, PageElement, TextNode } from '../document/pageDocument';
import { isMarkedAsCartButton } from './elementRules';

/** The number of text nodes after and before the main heading that count as next to it. */
const FOLLOWING_NODE_COUNT = 120;
const PRECEDING_NODE_COUNT = 12;
const MAX_PHRASE_LENGTH = 80;

const RELATED_PRODUCTS_TITLE =
  /^(?:(?:related|similar|recommended) (?:products|items)|you (?:may|might) also|customers (?:who|also)|frequently bought|ähnliche (?:produkte|artikel)|produits similaires|productos relacionados)/i;
const CART_BUTTON_LABEL =
  /^(?:add to (?:\w+ )?(?:cart|bag|basket|trolley)|buy (?:it )?now|in den warenkorb|ajouter au panier|a(?:ñadir|gregar) (?:al carrito|a la cesta)|aggiungi al carrello|adicionar ao carrinho|comprar$|in winkelwagen|(?:dodaj )?do koszyka|(?:добавить )?в корзину|купить$|sepete ekle|カートに)/i;
const LISTING_CONTROL_LABEL =
  /^(?:sort(?: by\b|:?$)|default sorting|filter (?:by|&|and)|sortier|trier par|ordenar por|ordina per|sorteer|showing (?:all )?\d|\(?[1-9][\d,.]* (?:products|results|items|produkte|ergebnisse|produits|résultats|productos|resultados|prodotti)(?: found)?\)?$)/i;
const UNAVAILABLE_NOTICE =
  /currently unavailable|no longer available|been discontinued|listing (?:has|was) ended|^(?:sold out|out of stock|discontinued)\W*$|nicht (?:mehr )?verfügbar|plus disponible/i;

function findPhraseIndex(textNodes: TextNode[], phrase: RegExp): number {
  return textNodes.findIndex(node => phrase.test(node.rawText.trim().slice(0, MAX_PHRASE_LENGTH)));
}

export function isProductSectionParsed(document: PageDocument, heading: PageElement): boolean {
  return document.textNodes.length > (heading.textEndIndex ?? Infinity) + FOLLOWING_NODE_COUNT;
}

/** Returns the text after the heading's first node, up to any list of related products. */
export function getProductSection(document: PageDocument, heading: PageElement): TextNode[] {
  const startIndex = heading.textStartIndex + 1;
  const textNodes = document.textNodes.slice(startIndex, startIndex + FOLLOWING_NODE_COUNT);
  const subheadings = textNodes.filter(node => /^h\d$/.test(node.parent.name));
  const relatedTitle = subheadings[findPhraseIndex(subheadings, RELATED_PRODUCTS_TITLE)];
  return relatedTitle ? textNodes.slice(0, textNodes.indexOf(relatedTitle)) : textNodes;
}

export function getTextAboveHeading(document: PageDocument, heading: PageElement): TextNode[] {
  const endIndex = heading.textStartIndex;
  return document.textNodes.slice(Math.max(0, endIndex - PRECEDING_NODE_COUNT), endIndex);
}

export function hasCartButton(textNodes: TextNode[]): boolean {
  return (
    findPhraseIndex(textNodes, CART_BUTTON_LABEL) !== -1 ||
    textNodes.some(node => isMarkedAsCartButton(node.parent))
  );
}

export function hasUnavailableNotice(textNodes: TextNode[]): boolean {
  return findPhraseIndex(textNodes, UNAVAILABLE_NOTICE) !== -1;
}

export function hasListingControls(textNodes: TextNode[]): boolean {
  return findPhraseIndex(textNodes, LISTING_CONTROL_LABEL) !== -1;
}
