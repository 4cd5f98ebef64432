/** Ranks 1 to 50 of the American Kennel Club's registrations for 2020. Poodles share one rank. */
export const POPULAR_DOGS = `Labrador Retriever, German Shepherd, Golden Retriever, French Bulldog,
Bulldog, Beagle, Miniature Poodle, Standard Poodle, Toy Poodle, Rottweiler,
German Shorthaired Pointer, Yorkshire Terrier, Boxer, Dachshund, Pembroke Welsh Corgi,
Siberian Husky, Great Dane, Australian Shepherd, Doberman Pinscher, Cavalier King Charles Spaniel,
Miniature Schnauzer, Shih Tzu, Boston Terrier, Bernese Mountain Dog, Pomeranian, Havanese,
Shetland Sheepdog, Brittany, English Springer Spaniel, Pug, Mastiff, American Cocker Spaniel, Vizsla,
Cane Corso, Chihuahua, Miniature American Shepherd, Border Collie, Weimaraner, Maltese, Collie,
Basset Hound, Newfoundland, Rhodesian Ridgeback, West Highland White Terrier, Belgian Malinois,
Shiba Inu, Chesapeake Bay Retriever, Bichon Frise, Akita, Saint Bernard, Bloodhound,
Portuguese Water Dog`.split(/,\s/);
