create table address_points (
    -- The house number and the initial of the street's name: "113 H".
    search_key text collate "C" not null,
    address text collate "C" not null,
    lat double precision not null,
    lng double precision not null,
    primary key (search_key, address)
);
