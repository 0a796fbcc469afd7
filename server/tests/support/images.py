import io

from PIL import Image


async def get_photo(client, item, width):
    parameters = {"path": item.part_path, "thumbPath": item.thumb_path, "w": width}
    return await client.get("/image", params=parameters)


async def get_thumbnail(client, item, width):
    return await client.get("/image", params={"path": item.thumb_path, "w": width})


def decode_image(response):
    assert response.status_code == 200, response.text
    return Image.open(io.BytesIO(response.content))
