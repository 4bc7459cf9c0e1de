interface Business {
  name: string;
  address: string;
  city?: string;
  taxId: string | null;
}

/** A firm or a party, as a letterhead or an addressee. */
export const addressOf = ({ name, address, city, taxId }: Business) => ({
  name,
  lines: [address, city, taxId && `Tax ID: ${taxId}`],
});
