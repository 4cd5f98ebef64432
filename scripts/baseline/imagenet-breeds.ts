/** ImageNet's dog classes in order, under the catalogue's names. */
const DOGS = `Chihuahua, Japanese Chin, Maltese, Pekingese, Shih Tzu, Cavalier King Charles Spaniel,
Papillon, Toy Fox Terrier, Rhodesian Ridgeback, Afghan Hound, Basset Hound, Beagle, Bloodhound,
Bluetick Coonhound, Black and Tan Coonhound, Treeing Walker Coonhound, English Foxhound,
Redbone Coonhound, Borzoi, Irish Wolfhound, Italian Greyhound, Whippet, Ibizan Hound,
Norwegian Elkhound, Otterhound, Saluki, Scottish Deerhound, Weimaraner, Staffordshire Bull Terrier,
American Staffordshire Terrier, Bedlington Terrier, Border Terrier, Kerry Blue Terrier,
Irish Terrier, Norfolk Terrier, Norwich Terrier, Yorkshire Terrier, Wire Fox Terrier,
Lakeland Terrier, Sealyham Terrier, Airedale Terrier, Cairn Terrier, Australian Terrier,
Dandie Dinmont Terrier, Boston Terrier, Miniature Schnauzer, Giant Schnauzer, Standard Schnauzer,
Scottish Terrier, Tibetan Terrier, Silky Terrier, Soft Coated Wheaten Terrier,
West Highland White Terrier, Lhasa Apso, Flat-Coated Retriever, Curly-Coated Retriever,
Golden Retriever, Labrador Retriever, Chesapeake Bay Retriever, German Shorthaired Pointer, Vizsla,
English Setter, Irish Setter, Gordon Setter, Brittany, Clumber Spaniel, English Springer Spaniel,
Welsh Springer Spaniel, English Cocker Spaniel, Sussex Spaniel, Irish Water Spaniel, Kuvasz,
Schipperke, Belgian Sheepdog, Belgian Malinois, Briard, Australian Kelpie, Komondor,
Old English Sheepdog, Shetland Sheepdog, Collie, Border Collie, Bouvier des Flandres, Rottweiler,
German Shepherd, Doberman Pinscher, Miniature Pinscher, Greater Swiss Mountain Dog,
Bernese Mountain Dog, Appenzeller Sennenhund, Entlebucher Mountain Dog, Boxer, Bullmastiff,
Tibetan Mastiff, French Bulldog, Great Dane, Saint Bernard, Siberian Husky, Alaskan Malamute,
Siberian Husky, Dalmatian, Affenpinscher, Basenji, Pug, Leonberger, Newfoundland, Great Pyrenees,
Samoyed, Pomeranian, Chow Chow, Keeshond, Brussels Griffon, Pembroke Welsh Corgi,
Cardigan Welsh Corgi, Toy Poodle, Miniature Poodle, Standard Poodle, Xoloitzcuintli`;
const CATS = 'Domestic Shorthair, Domestic Shorthair, Persian, Siamese, Egyptian Mau';

const classesFrom = (first: number, species: 'cat' | 'dog', names: string) =>
  names.split(/,\s/).map((name, offset) => ({ classIndex: first + offset, species, name }));

/** "Eskimo dog" holds huskies, and "tabby" and "tiger cat" hold ordinary cats. */
export const IMAGENET_BREEDS = [...classesFrom(151, 'dog', DOGS), ...classesFrom(281, 'cat', CATS)];
