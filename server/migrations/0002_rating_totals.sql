CREATE TABLE "rating_totals" (
	"product_id" uuid PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"stars" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rating_totals" ADD CONSTRAINT "rating_totals_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE FUNCTION count_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	IF tg_op <> 'INSERT' THEN
		UPDATE rating_totals SET count = count - 1, stars = stars - old.stars WHERE product_id = old.product_id;
	END IF;
	IF tg_op <> 'DELETE' THEN
		INSERT INTO rating_totals AS total VALUES (new.product_id, 1, new.stars)
		ON CONFLICT (product_id) DO UPDATE SET count = total.count + 1, stars = total.stars + new.stars;
	END IF;
	RETURN NULL;
END $$;--> statement-breakpoint
-- The trigger comes first: its lock keeps running servers from rating until the totals are filled.
CREATE TRIGGER count_rating AFTER INSERT OR DELETE OR UPDATE OF stars, product_id ON ratings
	FOR EACH ROW EXECUTE FUNCTION count_rating();--> statement-breakpoint
INSERT INTO rating_totals SELECT product_id, count(*), sum(stars) FROM ratings GROUP BY product_id;
