import { listWordKeys } from '../vocabulary/wordKey';
import type { ColumnRole } from './importColumn';

/** Whole headers by role. When several columns match, the earliest phrase wins. */
export const HEADER_KEYS = {
  name: listWordKeys(
    'item name, name, product name, dish name, menu item, menu item name, item, items, dish, product, title',
    'gericht, artikelname, produktname, artikel, produkt, speise, speisen, bezeichnung, artikelbezeichnung, getränk',
    "nom, nom de l'article, nom du produit, nom du plat, plat, produit, article, désignation, libellé, intitulé",
    'nombre, nombre del artículo, nombre del producto, plato, producto, artículo, platillo, título',
    'nome, nome articolo, nome prodotto, nome do item, nome do produto, piatto, prodotto, articolo, prato, produto, artigo',
    'naam, gerecht, productnaam, artikelnaam, namn, navn, rätt, rett, ret, vare, nimi, tuote',
    'nazwa, danie, název, jídlo, név, denumire, ürün, ürün adı, όνομα, название, наименование, блюдо, назва',
    '商品名, 品名, 名称, 菜名, 메뉴명, 상품명, drink, food, beer, wine, cocktail',
  ),
  description: listWordKeys(
    'description, item description, product description, short description, body, desc, details, ingredients, notes, note',
    'beschreibung, zutaten, descriptif, ingrédients, descripción, ingredientes, descrizione, ingredienti, descrição',
    'omschrijving, beschrijving, beskrivning, beskrivelse, kuvaus, opis, popis, leírás, descriere, açıklama',
    'περιγραφή, описание, состав, опис, 説明, 描述, 설명',
  ),
  section: listWordKeys(
    'page title, section, menu section, menu group, category, category name, categories, reporting category, course',
    'kategorie, kategorien, warengruppe, gruppe, rubrik, catégorie, catégories, rubrique, famille',
    'categoría, categorías, sección, familia, grupo, categorie, sezione, reparto, secção, seção, groep',
    'kategori, kategoria, kategória, κατηγορία, категория, раздел, категорія, カテゴリ, カテゴリー, 分类, 카테고리',
    'type, product type, typ, tipo, product category, group, group name, department, dept, collection, heading, page, menu',
  ),
  size: listWordKeys(
    'variation name, variation, variant, variant name, size, size name, portion, serving, option, option value',
    'größe, grösse, variante, taille, format, nom de la variante, tamaño, nombre de la variante, formato, dimensione',
    'tamanho, maat, formaat, storlek, størrelse, rozmiar, velikost, размер, valor de la opción, opción valor',
  ),
  pageNumber: listWordKeys('page number'),
  tags: listWordKeys('dietary tags, dietary, diet, dietary info, dietary preferences, tags, labels'),
  soldOut: listWordKeys('sold out, out of stock, ausverkauft, épuisé, agotado, esaurito, uitverkocht'),
  archived: listWordKeys('archived, deleted, hidden, archiviert, archivé, archivado, archiviato, arquivado'),
  modifier: listWordKeys('modifier, is modifier'),
  status: listWordKeys('status, statut, estado, stato'),
  available: listWordKeys(
    'available for sale, available, is available, active, is active, enabled, published, zum verkauf verfügbar, verfügbar, aktiv',
    'disponible à la vente, disponibles para la venta, disponible para la venta, disponible',
    'disponibile per la vendita, disponibile, disponível para venda, disponível, beschikbaar',
  ),
} satisfies Partial<Record<ColumnRole, string[]>>;

/** A header that contains one of these words names a price. */
export const PRICE_WORDS = new Set(
  listWordKeys(
    'price, prices, rrp, mrp, preis, preise, verkaufspreis, einzelpreis, bruttopreis, vk, prix, tarif, precio, pvp',
    'prezzo, preço, prijs, verkoopprijs, pris, hinta, cena, ár, preț, fiyat, τιμή, цена, ціна, harga, giá',
    '価格, 値段, 价格, 價格, 가격, ราคา, السعر, מחיר',
  ),
);

/** Words of a price header that do not make it a size label. */
export const PRICE_QUALIFIERS = new Set(
  listWordKeys(
    'base, variant, default, unit, retail, selling, sell, sales, menu, item, list, gross, inc, incl, including',
    'vat, tax, gst, in, en, de, di, brutto, inkl, mwst, vente, ttc, venta, iva, con, vendita, venda, btw, por, defecto',
  ),
);

/** Words of a price header that make it the last choice. */
export const SECONDARY_PRICE_WORDS = new Set(
  listWordKeys('sale, online, net, netto, ex, excl, ht, old, was, delivery'),
);

/** A header that contains one of these words is never read as a price. */
export const NON_PRICE_WORDS = new Set(
  listWordKeys(
    'cost, costs, purchase, buy, buying, supplier, wholesale, trade, compare, margin, profit, markup, discount, measure',
    'kosten, ek, einkauf, einkaufspreis, coût, achat, revient, coste, costo, compra, acquisto, custo, inkoop, inkoopprijs',
    'kostprijs, inköpspris, innkjøpspris, koszt, zakupu, себестоимость, закупки, 原価',
    'sku, plu, id, ref, code, barcode, ean, gtin, upc, no, nr, number, nummer, artikelnummer, código, codice',
    'weight, grams, g, kg, gewicht, poids, peso, waga, vikt, вес, qty, quantity, stock, menge, bestand, cantidad',
    'calories, kcal, kj, abv, rate, position, order, year, vintage, date, points, rating, revenue, turnover, umsatz',
  ),
);
