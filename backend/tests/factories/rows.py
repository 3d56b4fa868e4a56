async def insert_row(session, row):
    session.add(row)
    await session.commit()
    return row
